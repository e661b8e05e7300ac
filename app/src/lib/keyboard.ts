import { Platform } from 'react-native';

/** A browser counts every scroll as a drag, even a list following its own end. */
export const DISMISS_ON_DRAG = Platform.OS === 'web' ? 'none' : 'on-drag';
