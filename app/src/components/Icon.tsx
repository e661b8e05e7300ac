import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Always decorative: the word beside it, or its button's label, carries the meaning. */
export function Icon({ name, size = 18, tone = 'inkSoft' }: Props) {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}

const toneIcons: Partial<Record<Tone, IconName>> = {
  good: 'checkmark-circle',
  warn: 'warning',
  bad: 'alert-circle',
};

/** The icon for a message that has a tone and no subject of its own. */
export const toneIcon = (tone: Tone): IconName => toneIcons[tone] ?? 'information-circle';
