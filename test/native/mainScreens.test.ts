import { screen, waitFor } from '@testing-library/react-native';
import * as looks from '@/fleet/looks';
import { TAB_ROLE } from '@/lib/tabRole';
import { heading, launch, moveAppTo, signIn, spoken, tap } from './support/phone';
import { commandStatuses, openFleet, server } from './support/standIn';

test('Sign-in refuses a wrong password, then guides a new account until a Mac appears', async () => {
  launch(server.url);
  await signIn('not-the-password');
  await screen.findByText('Wrong email or password.');

  await signIn();
  await heading('Pair your first Mac');
  server.agent.register();
  expect(await screen.findByRole('button', { name: /Studio/ })).toBeOnTheScreen();
});

test('Fleet follows a Mac live, and shows it from the cache when the server is gone', async () => {
  const studio = server.agent.register({ state: 'asleep' });
  await openFleet();
  await screen.findByText('62%');

  server.agent.heartbeat(studio, { diskUsedPct: 71 });
  await screen.findByText('71%');

  void server.close();
  await screen.findByText(/^Offline: showing cached data from \d\d:\d\d$/);
  expect(screen.getByRole('button', { name: /Studio/ })).toHaveTextContent(/Online.*71%/);
});

test('One Mac’s event redraws that Mac’s row alone', async () => {
  const [air] = ['Air', 'Mini', 'Studio'].map((name) => server.agent.register({ name }));
  await openFleet();
  await screen.findByText('Studio');
  const rowDrawn = jest.spyOn(looks, 'machineIcon');

  server.agent.heartbeat(air, { diskUsedPct: 71 });
  await screen.findByText('71%');
  expect(rowDrawn.mock.calls.map(([{ name }]) => name)).toEqual(['Air']);
});

test('Machine Detail restarts a Mac only through Confirm, in the foreground', async () => {
  server.agent.startProject(server.agent.register(), 'api');
  await openFleet();
  await tap(/Studio/);
  await screen.findByText('15.6.1');

  await tap('Restart Mac');
  await heading('Restart Studio?');
  await tap('Cancel');
  await waitFor(() => expect(commandStatuses()).toEqual(['rejected']));

  await tap('Restart Mac');
  await screen.findByRole('button', { name: 'Confirm', disabled: false });
  await moveAppTo('inactive');
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  await moveAppTo('active');
  expect(commandStatuses()).toEqual(['proposed', 'rejected']);

  await tap('Confirm');
  await screen.findByText('Queued');
  expect(commandStatuses()).toEqual(['confirmed', 'rejected']);
  server.agent.succeed('Back after 48 s.');
  await screen.findByText('Back after 48 s.');
  expect(spoken()).toEqual(
    expect.arrayContaining([expect.stringMatching(/^Queued, in progress/), 'Restarted Studio']),
  );
});

test('Confirm reports a Mac that stays silent', async () => {
  server.agent.startProject(server.agent.register(), 'api');
  await openFleet();
  await tap(/Studio/);
  await tap(/^api/);
  await tap('Stop');
  await tap('Confirm');
  await waitFor(() => expect(commandStatuses()).toEqual(['confirmed']));

  server.agent.timeOut();
  expect(await screen.findAllByText(/Machine did not respond/)).not.toHaveLength(0);
});

test('Alerts lists a crash as it happens, with its evidence, and acknowledges it', async () => {
  const api = server.agent.startProject(server.agent.register(), 'api');
  await openFleet();
  await tap(/Alerts/, TAB_ROLE);
  await heading('All quiet');

  const alert = server.agent.crash(api);
  await tap(/Critical · Crash · Studio · api/);
  await screen.findByText('Error: connect ECONNREFUSED');
  await tap('Acknowledge');
  await screen.findByText('Acknowledged');
  expect(alert.status).toBe('acknowledged');
});

test('Logs follow a project, and count the lines that arrive while paused', async () => {
  const api = server.agent.startProject(server.agent.register(), 'api');
  await openFleet();
  await tap(/Studio/);
  await tap('Open logs');
  await screen.findByText('Nothing printed yet');

  server.agent.print(api, 'listening on :3000');
  await screen.findByText('api listening on :3000');
  await tap('Pause');
  server.agent.print(api, 'GET /health 200');
  await screen.findByText('1 new line');
  expect(screen.queryByText(/health/)).toBeNull();
});

test('Chat answers with an Action card, and Reject ends the proposal', async () => {
  server.agent.crash(server.agent.startProject(server.agent.register(), 'api'));
  await openFleet();
  await tap('Chat', TAB_ROLE);
  await tap('New chat');
  await tap('Why is api down?');
  await screen.findByText('ECONNREFUSED');

  await tap('Reject');
  await screen.findByText('Rejected');
  expect(commandStatuses()).toEqual(['rejected']);
});
