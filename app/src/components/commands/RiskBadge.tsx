import type { Risk } from '@pomona/protocol';
import type { ComponentProps } from 'react';
import { Badge } from '@/components/Badge';

const LOOKS: Record<Risk, ComponentProps<typeof Badge>> = {
  low: { label: 'Low risk', tone: 'good', icon: 'shield-checkmark' },
  medium: { label: 'Medium risk', tone: 'warn', icon: 'warning' },
  high: { label: 'High risk', tone: 'bad', icon: 'warning' },
};

export function RiskBadge({ risk }: { risk: Risk }) {
  return <Badge {...LOOKS[risk]} />;
}
