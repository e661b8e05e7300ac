import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { CONFIG_FILE } from '@pomona/agent/config/readConfig';
import { DAY, HOUR } from '@pomona/protocol';
import { stringify } from 'yaml';
import { issueCertificate } from './certificate';
import type { MacProfile } from './profiles';

const PROGRAMS = fileURLToPath(new URL('projects', import.meta.url));

/** The folder that the sample fix deletes. It is inside the simulated Mac's own. */
export const BUILD_CACHE = 'DerivedData';

/** Writes the config.yaml and certificates that the profile describes. */
export async function writeSampleFolder(home: string, { projects, certificates }: MacProfile) {
  mkdirSync(join(home, BUILD_CACHE), { recursive: true });
  for (const { name, daysLeft } of certificates) {
    const { cert } = await issueCertificate(name, new Date(Date.now() + daysLeft * DAY + 6 * HOUR));
    writeFileSync(join(home, `${name}.pem`), cert);
  }
  const config = {
    projects: Object.fromEntries(
      projects.map(({ name, program, autostart }) => [
        name,
        { command: `node ${program}.mjs`, cwd: PROGRAMS, env: { PORT: '0' }, autostart },
      ]),
    ),
    certificates: certificates.map(({ name }) => join(home, `${name}.pem`)),
    fixes: {
      'clear-derived-data': { command: `rm -rf ./${BUILD_CACHE}`, cwd: home, for: 'disk_pressure' },
    },
  };
  writeFileSync(join(home, CONFIG_FILE), stringify(config));
}
