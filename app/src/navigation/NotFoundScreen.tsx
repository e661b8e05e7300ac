import { router } from 'expo-router';
import { EmptyState } from '@/components/EmptyState';
import { useSession } from '@/stores/session';
import { DeadEnd } from './DeadEnd';

export function NotFoundScreen() {
  const signedIn = useSession((session) => session.account !== null);
  return (
    <DeadEnd>
      <EmptyState
        icon="compass-outline"
        title="Nothing at this address"
        message="The link may be incomplete, or meant for another version of Pomona."
        action={{
          label: signedIn ? 'Go to Fleet' : 'Go to Sign-in',
          onPress: () => router.replace(signedIn ? '/' : '/sign-in'),
        }}
      />
    </DeadEnd>
  );
}
