import { screen, userEvent } from '@testing-library/react-native';
import { startStandInServer, type StandInServer } from './server/standInServer';
import { heading, launch, signIn, tap, uninstall } from './support/phone';

let server: StandInServer;

beforeAll(async () => {
  server = await startStandInServer();
});

afterAll(async () => {
  await uninstall();
  await server.close();
});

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
