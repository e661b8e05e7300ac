import { useWindowDimensions } from 'react-native';
import { size } from '@/theme';

/** Whether the tabs stand at the side: a landscape phone lacks height, and a tablet has width. */
export function useRail(): boolean {
  const { width, height } = useWindowDimensions();
  // A browser's keyboard can leave an upright phone wider than it is tall.
  const landscape = width > height && width > size.form;
  return landscape || width >= size.column + size.rail;
}
