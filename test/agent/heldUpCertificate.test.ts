import { stat } from 'node:fs/promises';
import { readCertificate } from '@pomona/agent/certificates/readCertificate';
import { expect, test, vi } from 'vitest';

vi.mock('node:fs/promises', () => ({ stat: vi.fn(() => new Promise(() => {})) }));
vi.mock('node:timers/promises', () => ({ setTimeout: async () => undefined }));

test('a certificate file that never opens is given up on, and holds only one thread', async () => {
  const source = {
    kind: 'file',
    name: 'site.pem',
    path: '/site.pem',
    selfRenewing: false,
  } as const;
  await expect(readCertificate(source)).rejects.toThrow('did not open within 5 s');
  await expect(readCertificate(source)).rejects.toThrow('did not open within 5 s');
  expect(stat).toHaveBeenCalledOnce();
});
