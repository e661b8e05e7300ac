import { Platform } from 'react-native';

/** React Native gives `tab` no meaning on iOS, where it would be read out as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
