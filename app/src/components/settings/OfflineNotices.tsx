import { MESSAGES } from '@pomona/protocol';
import { Obstacle } from '@/components/commands/Obstacle';
import { OfflineBanner } from '@/components/fleet/OfflineBanner';
import { useOnline } from '@/stores/connection';

/** For a page of settings that the server keeps: how old they are, and why they can't be changed. */
export function OfflineNotices() {
  if (useOnline()) return null;
  return (
    <>
      <OfflineBanner />
      <Obstacle reason={MESSAGES.noConnection} />
    </>
  );
}
