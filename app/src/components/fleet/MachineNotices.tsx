import type { Machine } from '@pomona/protocol';
import { CodeBlock } from '@/components/CodeBlock';
import { Notice } from '@/components/Notice';
import { hasLostLink, transitionOf, UNREACHABLE_ADVICE } from '@/fleet/looks';
import { RUN_AGENT } from '@/fleet/pairing';

/** What is wrong with a Mac's link or its configuration, and what to do about it. */
export function MachineNotices({ machine }: { machine: Machine }) {
  if (!machine.hasReported) {
    return (
      <>
        <Notice tone="brand">
          It is paired, but its agent hasn’t reported yet. Run this on the Mac:
        </Notice>
        <CodeBlock code={RUN_AGENT} copyLabel="Copy the command" />
      </>
    );
  }
  return (
    <>
      {hasLostLink(machine) && (
        <Notice tone="warn" icon="unlink">
          The link to this Mac just dropped. Its agent reconnects by itself.
        </Notice>
      )}
      {machine.state === 'unreachable' && !transitionOf(machine) && (
        <Notice tone="bad" icon="cloud-offline">
          {UNREACHABLE_ADVICE} Below is its last report.
        </Notice>
      )}
      {machine.problems.map(({ key, message }) => (
        <Notice key={key} tone="warn" icon="document-text">
          {message}
        </Notice>
      ))}
    </>
  );
}
