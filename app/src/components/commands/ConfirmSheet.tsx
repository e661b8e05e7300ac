import { useEffect, useState } from 'react';
import { useAttempts } from '@/commands/attempts';
import { useCommand } from '@/commands/queries';
import { closeReview, useReview } from '@/commands/review';
import { statusTitle } from '@/commands/wording';
import { SectionFallback } from '@/components/paging/SectionFallback';
import { Sheet } from '@/components/Sheet';
import { useSession } from '@/stores/session';
import { CommandPreview } from './CommandPreview';
import { CommandProgress } from './CommandProgress';
import { Decision } from './Decision';
import { Elapsed } from './Elapsed';
import { RiskBadge } from './RiskBadge';

/** Every change to a Mac passes through this one sheet: first the question, then the progress. */
export function ConfirmSheet() {
  const { review } = useReview();
  const query = useCommand(review?.commandId);
  const command = query.data;
  const sending = useAttempts((attempts) => attempts[review?.commandId ?? '']?.stage === 'sending');
  const [lastShown, setLastShown] = useState<typeof review>(null);
  const shown = review !== null && lastShown === review;

  // A question left open must not greet whoever signs in next.
  const signedIn = useSession(({ account }) => account !== null);
  useEffect(() => closeReview, [signedIn]);

  const asking = command?.status === 'proposed';
  return (
    <Sheet
      open={review !== null}
      // The second half of a double tap would land on the backdrop while the sheet slides in.
      locked={!shown || (asking && sending)}
      onShown={() => setLastShown(review)}
      onClose={closeReview}
      title={command ? statusTitle(command) : 'Action'}
      accessory={
        command &&
        (asking ? <RiskBadge risk={command.preview.risk} /> : <Elapsed command={command} />)
      }
      footer={asking && <Decision key={command.id} command={command} shown={shown} />}
    >
      {!command && <SectionFallback query={query} />}
      {command &&
        (asking ? <CommandPreview command={command} /> : <CommandProgress command={command} />)}
    </Sheet>
  );
}
