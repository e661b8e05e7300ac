// The real agent on a simulated Mac, in a process that a test can kill.
import { startAgent } from '@pomona/agent/agent';
import { hostOn } from '../support/host';

const [home = ''] = process.argv.slice(2);
await startAgent({ home, host: hostOn(home, () => process.kill(process.pid, 'SIGKILL')) });

process.on('disconnect', () => process.exit());
process.send?.('started');
