import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { startStandInServer } from './server/standInServer';
import { receiveNotification, tapNotification } from './support/notificationCenter';
import { heading, launch, moveAppTo, openLink, signIn, spoken, tap } from './support/phone';
import { commandStatuses, openFleet, server } from './support/standIn';

const enabled = (name) => screen.findByRole('button', { name, disabled: false });

function crashApi() {
  const api = server.agent.startProject(server.agent.register(), 'api');
  return { api, alert: server.agent.crash(api) };
}

async function connectTo(address: string) {
  await userEvent.paste(await screen.findByLabelText('Server address'), address);
  await tap('Connect');
}

test('a new install keeps only a safe address at which Pomona answers', async () => {
  const stopped = await startStandInServer();
  await stopped.close();
  launch(null);

  await connectTo(server.url.replace('http:', 'ftp:'));
  await screen.findByText(/^Use an https:\/\/ address/);
  await connectTo(stopped.url);
  await screen.findByText(/^Pomona didn’t answer at/);

  await connectTo(` ${new URL(server.url).host}/app/ `);
  await signIn();
  expect(await heading('Pair your first Mac')).toBeOnTheScreen();
});

test('a notification opens only a listed screen: from a cold start, and from the background', async () => {
  const { api, alert } = crashApi();
  const orders = { kind: 'restart_project', projectId: api.id, action: 'confirm', confirm: true };

  tapNotification({ route: `/alerts/${alert.id}?confirm=true#confirm`, ...orders });
  launch(server.url);
  await signIn();
  await enabled('Apply fix');

  await moveAppTo('background');
  const unlisted = [
    `/commands/${api.id}/confirm`,
    '/pair',
    '/alerts/../pair',
    server.url,
    {},
    null,
  ];
  for (const route of [`/projects/${api.id}`, ...unlisted]) {
    await act(async () => tapNotification({ route, ...orders }));
  }
  await moveAppTo('active');
  await enabled('Restart');

  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  expect(server.commands.all).toEqual([]);
});

test('an alert that comes by socket and by push is shown and spoken once', async () => {
  server.agent.register({ name: 'Mini' });
  await openFleet();
  await screen.findByText('Mini');
  const { alert } = crashApi();
  await tap('Dismiss notification');

  await act(async () => receiveNotification({ route: `/alerts/${alert.id}` }));
  expect(screen.queryByLabelText('Dismiss notification')).toBeNull();
  expect(spoken()).toEqual(['Notification: Studio. api crashed with exit code 1']);
});

test('a link fills in a sign-in form or opens a screen, and does no more', async () => {
  const { api } = crashApi();
  launch(server.url);
  await heading('Pomona');
  await openLink('pomona://sign-in/code#email=owner%2Bmacs%40example.com&code=K7QD-3MXP');
  await heading('Finish signing in');
  expect(screen.getByDisplayValue('owner+macs@example.com')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('K7QD-3MXP')).toBeOnTheScreen();

  await tap('Back to Sign-in');
  await openLink(`pomona://projects/${api.id}?kind=restart_project&confirm=true`);
  await signIn();
  await enabled('Restart');
  expect(server.commands.all).toEqual([]);
});

test('Android’s Back and VoiceOver’s escape each drop the question in Confirm', async () => {
  server.agent.register();
  await openFleet();
  await tap(/Studio/);

  await tap('Restart Mac');
  fireEvent(await heading('Restart Studio?'), 'accessibilityEscape');
  await waitFor(() => expect(commandStatuses()).toEqual(['rejected']));
  await waitFor(() => expect(screen.queryByText('Restart Studio?')).toBeNull());

  await tap('Restart Mac');
  await heading('Restart Studio?');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await waitFor(() => expect(commandStatuses()).toEqual(['rejected', 'rejected']));
});
