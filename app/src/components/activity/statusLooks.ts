import type { CommandStatus } from '@pomona/protocol';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme';

export const STATUS_LOOKS: Record<CommandStatus, { label: string; icon: IconName; tone: Tone }> = {
  proposed: { label: 'Proposed', icon: 'hand-left', tone: 'brand' },
  confirmed: { label: 'Queued', icon: 'sync-circle', tone: 'brand' },
  sent: { label: 'Sent', icon: 'sync-circle', tone: 'brand' },
  running: { label: 'Running', icon: 'sync-circle', tone: 'brand' },
  succeeded: { label: 'Done', icon: 'checkmark-circle', tone: 'good' },
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'bad' },
  rejected: { label: 'Rejected', icon: 'close-circle-outline', tone: 'inkSoft' },
  expired: { label: 'Expired', icon: 'time-outline', tone: 'inkSoft' },
};
