import type { ErrorBoundaryProps } from 'expo-router';
import { Button } from '@/components/Button';
import { CodeBlock } from '@/components/CodeBlock';
import { ErrorState } from '@/components/ErrorState';
import { deleteCache } from '@/services/storedCache';
import { ThemeRoot } from '@/theme/ThemeRoot';
import { DeadEnd } from './DeadEnd';

/** Replaces the root layout, so it brings its own theme. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <ThemeRoot>
      <DeadEnd>
        <ErrorState
          title="Pomona hit a problem"
          message="This screen couldn’t be drawn. Your Macs and their projects carry on as they were. If it keeps happening, delete the local cache."
          onRetry={retry}
        />
        <CodeBlock code={String(error)} copyLabel="Copy the error" />
        {/* A bad cached record would bring the same error back at every launch. */}
        <Button
          variant="quiet"
          label="Delete local cache"
          onPress={() => void deleteCache().then(retry)}
        />
      </DeadEnd>
    </ThemeRoot>
  );
}
