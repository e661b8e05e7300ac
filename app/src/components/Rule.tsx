import { View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '@/theme';

export function Rule({ style }: { style?: StyleProp<ViewStyle> }) {
  return <View style={[{ height: 1, backgroundColor: usePalette().rule }, style]} />;
}
