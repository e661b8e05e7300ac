import { describe, expect, it } from 'vitest';
import { describeOutcome, describeRequester } from './wording';

describe('describeOutcome', () => {
  it.each([
    ['restart_project', 'succeeded', { projectName: 'api' }, 'Restarted api'],
    ['restart_machine', 'sent', {}, 'Restarting Studio'],
    ['wake', 'failed', {}, 'Couldn’t wake Studio'],
    ['stop_project', 'rejected', { projectName: 'api' }, 'Chose not to stop api'],
    ['apply_fix', 'expired', { args: { fix: 'tidy' } }, 'Request to apply tidy expired'],
    ['kill_process', 'proposed', { args: { pid: 812 } }, 'Proposed to end process 812'],
  ] as const)('words %s when %s', (kind, status, more, words) => {
    const command = { kind, status, args: {}, machineName: 'Studio', projectName: null, ...more };
    expect(describeOutcome(command)).toBe(words);
  });
});

describe('describeRequester', () => {
  it('names who asked, and from where', () => {
    const asked = { requestedBy: 'owner', requestedByName: 'Owner' };
    expect(describeRequester({ ...asked, source: 'chat' }, 'owner')).toBe('You · from chat');
    expect(describeRequester({ ...asked, source: 'manual' }, 'member')).toBe('Owner');
  });
});
