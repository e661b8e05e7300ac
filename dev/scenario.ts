import { PORTS } from './ports';

const response = await fetch(`http://127.0.0.1:${PORTS.scenarios}`, {
  method: 'POST',
  headers: { 'Content-Type': 'application/json' },
  body: JSON.stringify(process.argv.slice(2)),
}).catch(() => null);

console.log(response ? await response.text() : 'Start "npm run dev" first.');
process.exitCode = response?.ok ? 0 : 1;
