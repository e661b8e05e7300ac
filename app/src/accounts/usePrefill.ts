import { useRoute } from 'expo-router';
import { create } from 'zustand';
import { readMailLink } from './mailLink';

const useCarriedEmail = create(() => '');

/** Takes the address typed on Sign-in along to the next form, without putting it in the URL. */
export const carryEmail = (email: string) => useCarriedEmail.setState(email);

/** What a sign-in form starts with: the mailed link's values, or the address typed before. */
export function usePrefill() {
  const { params } = useRoute();
  const carried = useCarriedEmail();
  // `useLocalSearchParams` would decode the fragment before it is split at "&" and "=".
  const { email, code } = readMailLink(params && '#' in params ? params['#'] : undefined);
  return { email: email || carried, code };
}
