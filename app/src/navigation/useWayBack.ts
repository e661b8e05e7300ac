import { router, useNavigation, useRoute, type Href } from 'expo-router';
import { useLayoutEffect } from 'react';
import { create } from 'zustand';

/** Where Back leads when a link opened the screen and nothing lies beneath it. */
export interface BackTarget {
  label: string;
  href: Href;
}

/** The title of each mounted screen, by route key. */
const useTitles = create<Record<string, string>>(() => ({}));

/** Lets the screen pushed over this one name it beside its back chevron. */
export function useNamedRoute(title: string): void {
  const { key } = useRoute();
  useLayoutEffect(() => {
    useTitles.setState({ [key]: title });
    return () => {
      const titles = { ...useTitles.getState() };
      delete titles[key];
      useTitles.setState(titles, true);
    };
  }, [key, title]);
}

export function useWayBack(fallback: BackTarget) {
  const { key } = useRoute();
  const routes = useNavigation().getState()?.routes ?? [];
  const beneath = routes[routes.findIndex((route) => route.key === key) - 1];
  const title = useTitles((titles) => beneath && titles[beneath.key]);
  return {
    label: title ?? fallback.label,
    goBack: () => (beneath ? router.back() : router.replace(fallback.href)),
  };
}
