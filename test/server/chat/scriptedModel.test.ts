import { expect } from 'vitest';
import { scriptedChatModel } from '../../../dev/server/chatModel';
import { test as base } from '../../support/fixtures';
import { crash } from '../alerts/support';
import { openChat } from './support';

const test = base.extend({
  async chat({ server, owner, mac }, use) {
    server.ctx.chatModel = scriptedChatModel;
    await use(await openChat(owner, mac));
    server.ctx.chatModel = null;
  },
});

test('without a model, Chat says how to set one up', async ({ owner, mac }) => {
  const chat = await openChat(owner, mac);
  expect(await chat.ask('Status?')).toMatchObject({
    failed: true,
    text: expect.stringContaining('CHAT_URL'),
  });
});

test('Acceptance 6: a chat proposal is sent only after Confirm', async ({ owner, mac, chat }) => {
  const lines = [
    'Error: connect ECONNREFUSED 127.0.0.1:5432',
    '    at Pool.connect (src/db.ts:41)',
  ];
  mac.answer = () => lines.map((text) => ({ ts: new Date().toISOString(), level: 'error', text }));
  await crash(mac);

  const { text, evidence, proposedCommandId: id } = await chat.ask('why is api down?');
  expect(text).toContain(
    `**api** exited with code 1, right after this error:\n\n\`\`\`\n${lines[0]}\n\`\`\``,
  );
  expect(evidence).toBe('Read project status, alerts and 2 log lines on Studio');
  expect(await owner.command(id)).toMatchObject({
    kind: 'restart_project',
    projectName: 'api',
    status: 'proposed',
  });
  await mac.caughtUp();
  expect(mac.heard('command')).toEqual([]);

  await owner.confirm(id);
  await owner.commandReaches(id, 'succeeded');
  expect(await chat.ask('why is api down?')).toMatchObject({
    text: expect.stringContaining('**api** is running'),
    proposedCommandId: null,
  });
});

test.for([
  ['How is Studio doing?', '2 of 2 projects running'],
  ['What is filling the disk?', '**50% full**'],
  ['Which certificates expire soon?', 'no certificates'],
  ['Which ports are in use?', 'Nothing is listening'],
  ['What is using port 3000?', 'Nothing is listening on port 3000'],
  ['What is running right now?', '- **web** is running'],
  ['What was it doing before it went silent?', '**Studio** had 2 of 2'],
  ['Why is it slow?', 'is idle'],
  ['Who changed something?', 'Nobody has run an action'],
  ['Any errors in the logs?', 'no recent errors'],
  ['Please stop web', 'until you approve'],
  ['Wake it up', 'Studio is not asleep.'],
])('the scripted model answers "%s" from the Mac’s state', async ([question, words], { chat }) => {
  expect(await chat.ask(question)).toMatchObject({
    failed: false,
    text: expect.stringContaining(words),
  });
});
