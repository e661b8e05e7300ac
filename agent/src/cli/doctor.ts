import { userInfo } from 'node:os';
import type { NetworkFacts, RestartFacts } from '@pomona/protocol';
import { surveyCertificates } from '../certificates/survey';
import { countProjects } from '../commands/wording';
import { readConfig } from '../config/readConfig';
import type { Host } from '../host';
import { HOW_TO_PAIR, loadCredentials, UNPAIRED } from '../link/credentials';
import { askStanding } from '../link/standing';
import { LAUNCHD_FILE } from '../macos/restart';
import { sudoersRule } from '../macos/sudoers';
import { codeOf, messageOf } from '../system/errors';
import { ONLY_MACS_RESTART } from '../system/otherHost';

interface Finding {
  /** FAIL: something does not work. warn: it works, with a risk that may be a choice. */
  verdict: 'ok' | 'warn' | 'FAIL';
  subject: string;
  /** What was found, then its remedy. */
  lines: string[];
}

const finding =
  (verdict: Finding['verdict']) =>
  (subject: string, ...lines: string[]): Finding => ({ verdict, subject, lines });
const [ok, warn, fail] = [finding('ok'), finding('warn'), finding('FAIL')];

async function checkLink(home: string, host: Host) {
  try {
    const credentials = loadCredentials(home, (await host.identity()).hardwareId);
    return await askStanding(credentials).then(
      ({ name, connected }) => [
        ok('Server', `${credentials.serverUrl} knows this Mac as “${name}”.`),
        connected
          ? ok('Agent', 'It is connected.')
          : warn('Agent', 'It is not connected.', 'Start it: node pomona-agent.mjs run'),
      ],
      (error: unknown) => [
        codeOf(error) === 'unpaired'
          ? fail('Server', UNPAIRED, HOW_TO_PAIR)
          : fail(
              'Server',
              messageOf(error),
              'Check that the server runs and this Mac is on your mesh.',
            ),
      ],
    );
  } catch (error) {
    return [fail('Server', messageOf(error))];
  }
}

async function checkConfig(home: string) {
  const { config, error } = readConfig(home);
  if (!config) return [fail('config.yaml', error)];
  const { problems } = await surveyCertificates(config.certificates);
  return [
    ok('config.yaml', `${countProjects(config.projects.length)} declared.`),
    ...problems.map(({ message }) => warn('Certificate', message)),
  ];
}

function checkRestart(facts: RestartFacts | undefined) {
  if (!facts) {
    return [
      warn(
        'Restart',
        ONLY_MACS_RESTART,
        'The sudo rule, start at boot, FileVault and wake settings do not apply.',
      ),
    ];
  }
  return [
    facts.permitted
      ? ok('Sudo rule', 'The agent may restart this Mac.')
      : fail(
          'Sudo rule',
          'The agent may not restart this Mac.',
          'Run `sudo visudo -f /etc/sudoers.d/pomona` and add this line:',
          sudoersRule(userInfo().username),
        ),
    facts.startsAtBoot
      ? ok('Start at boot', 'launchd starts the agent before anyone logs in.')
      : warn(
          'Start at boot',
          'After a restart, the agent will not come back by itself.',
          `Load ${LAUNCHD_FILE} as docs/mac.md shows, and check that its paths still exist.`,
        ),
    facts.fileVault === false
      ? ok('FileVault', 'It is off, so the Mac starts without a password.')
      : warn(
          'FileVault',
          `It ${facts.fileVault ? 'is' : 'may be'} on: after a restart, the Mac waits for someone to unlock it.`,
          'To restart unattended, turn it off in System Settings › Privacy & Security.',
        ),
    facts.meshWaitsForLogin &&
      warn(
        'Mesh',
        'Tailscale’s app may not connect until someone logs in.',
        'Use its daemon instead: sudo tailscaled install-system-daemon',
      ),
  ].filter((entry) => !!entry);
}

function checkWake(network: NetworkFacts | undefined, onBattery = false) {
  if (!network) {
    return [warn('Wake', 'No local network was found.', 'Connect this Mac by Ethernet or Wi-Fi.')];
  }
  return [
    network.wakeOnLan
      ? ok('Wake', `Wake for network access is on, for ${network.mac} on ${network.broadcast}.`)
      : warn('Wake', 'Wake for network access is not on.', 'Turn it on: sudo pmset -a womp 1'),
    network.wifi && warn('Wake', 'Waking over Wi-Fi often fails.', 'Use Ethernet if you can.'),
    onBattery &&
      warn('Wake', 'A Mac on battery does not wake.', 'Leave it plugged in, with the lid open.'),
  ].filter((entry) => !!entry);
}

export async function examine(home: string, host: Host): Promise<Finding[]> {
  const [link, config, restart, network, { battery }] = await Promise.all([
    checkLink(home, host),
    checkConfig(home),
    host.restartFacts(),
    host.network(),
    host.vitals(),
  ]);
  const wake = restart ? checkWake(network, battery?.onBattery) : [];
  return [...link, ...config, ...checkRestart(restart), ...wake];
}

export function formatFindings(findings: Finding[]) {
  return findings
    .map(({ verdict, subject, lines }) => {
      const label = `${verdict.padEnd(6)}${subject.padEnd(15)}`;
      return label + lines.join(`\n${' '.repeat(label.length)}`);
    })
    .join('\n');
}
