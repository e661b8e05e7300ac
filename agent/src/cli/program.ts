import { Command } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { startAgent } from '../agent';
import type { Note } from '../context';
import type { Host } from '../host';
import { pair } from '../link/pair';
import { messageOf } from '../system/errors';
import { examine, formatFindings } from './doctor';

const INVOCATION = 'node pomona-agent.mjs';

const print: Note = (level, text) =>
  console.log(`${new Date().toISOString()} ${level.padEnd(5)} ${text}`);

export async function runProgram({ home, host }: { home: string; host: Host }) {
  const program = new Command(INVOCATION)
    .description(`Links this Mac to your Pomona server. Its folder is ${home} ($POMONA_HOME).`)
    .version(manifest.version)
    .showHelpAfterError();

  program
    .command('pair')
    .description('add this Mac to your account')
    .argument('<server-address>', 'such as https://pomona.example.ts.net')
    .argument('<code...>', 'the pairing code that the app shows')
    .option('--name <name>', 'what the app calls this Mac (default: its computer name)')
    .action(async (serverUrl: string, code: string[], { name }: { name?: string }) => {
      const paired = await pair({ home, host, serverUrl, code: code.join(' '), name });
      console.log(`Paired “${paired.name}” with ${paired.serverUrl}.`);
      console.log(`Start the agent:  ${INVOCATION} run`);
      console.log(`Check this Mac:   ${INVOCATION} doctor`);
    });

  program
    .command('run')
    .description('report to the server and carry out confirmed commands, until stopped')
    .action(async () => {
      const agent = await startAgent({ home, host, print });
      for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.once(signal, () => void agent.stop().finally(() => process.exit()));
      }
    });

  program
    .command('doctor')
    .description('check that this Mac can be restarted, come back and be woken')
    .action(async () => {
      const findings = await examine(home, host);
      console.log(formatFindings(findings));
      if (findings.some(({ verdict }) => verdict === 'FAIL')) process.exitCode = 1;
    });

  await program.parseAsync().catch((error: unknown) => {
    console.error(messageOf(error));
    process.exitCode = 1;
  });
}
