import { describe, expect, it } from 'vitest';
import { suggestQuestions } from './suggestions';

const suggest = (trouble: Partial<Parameters<typeof suggestQuestions>[0]>) =>
  suggestQuestions({
    name: 'Studio',
    state: 'online',
    diskUsedPct: 40,
    cpuPct: null,
    memoryPct: 50,
    projects: [],
    recentAlerts: [],
    ...trouble,
  });
const evidence = { type: 'ssl_expiry', name: 'shop.test', notAfter: '' } as const;

describe('suggestQuestions', () => {
  it('puts present trouble before the everyday questions', () => {
    expect(
      suggest({
        diskUsedPct: 91,
        projects: [
          { name: 'api', state: 'crashed', portHolders: [] },
          { name: 'web', state: 'stopped', portHolders: [] },
        ],
        recentAlerts: [{ status: 'acknowledged', evidence }],
      }),
    ).toEqual([
      'Why is api down?',
      'How can I free disk space?',
      'When does the certificate for shop.test expire?',
      'What is running right now?',
    ]);
  });

  it('leaves out trouble that has ended', () => {
    expect(suggest({ recentAlerts: [{ status: 'resolved', evidence }] })).toEqual(suggest({}));
  });

  it('asks once about a port that two processes hold', () => {
    const portHolders = [812, 813].map((pid) => ({ port: 3000, pid, name: 'node', startedAt: '' }));
    const questions = suggest({ projects: [{ name: 'api', state: 'stopped', portHolders }] });
    expect(questions.filter((text) => text.includes('3000'))).toHaveLength(1);
  });
});
