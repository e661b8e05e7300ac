import { createServer } from 'node:http';

export const between = (low, high) => low + Math.floor(Math.random() * (high - low + 1));
export const oneOf = (choices) => choices[between(0, choices.length - 1)];

/** Calls `act` at uneven intervals, as real traffic arrives. */
export function nowAndThen(lowMs, highMs, act) {
  setTimeout(
    () => {
      act();
      nowAndThen(lowMs, highMs, act);
    },
    between(lowMs, highMs),
  );
}

/** Listens on $PORT, answers with its pid, and dies of `crash` on SIGUSR2. */
export function serve({ name, crash, onReady }) {
  process.on('SIGUSR2', () => {
    console.error(crash().stack);
    process.exit(1);
  });
  process.on('SIGTERM', () => {
    console.log('Received SIGTERM, closing connections');
    process.exit(0);
  });

  const server = createServer((request, response) => {
    console.log(`${request.method} ${request.url} 200 1 ms`);
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify({ name, pid: process.pid }));
  });
  server.listen(Number(process.env.PORT ?? 0), '127.0.0.1', () => {
    console.log(
      `${name} listening on http://localhost:${server.address().port} (pid ${process.pid})`,
    );
    onReady();
  });
}
