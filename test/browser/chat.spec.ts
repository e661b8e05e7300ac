import { TIMING } from '@pomona/protocol';
import { test as base, expect } from './support/fixtures';

const test = base.extend({
  /** A Mac whose api has crashed, with the app open on a new chat. */
  async chat({ page, app, server, owner }, use) {
    const mac = await server.addMac(owner, { projects: [{ name: 'api' }] });
    await mac.setProject({ name: 'api', state: 'crashed', lastExitCode: 1 });
    await app.open('/chat', owner);
    await app.button('New chat').click();
    const field = page.getByRole('textbox', { name: 'Question' });
    await use({
      mac,
      field,
      cards: page.getByRole('group', { name: 'Action: Restart api' }),
      answer: page.getByRole('article').last(),
      async ask(question) {
        await field.fill(question);
        await expect(app.button('Send')).toBeEnabled();
        await field.press('Enter');
      },
    });
  },
});

test('Acceptance 6: approve a chat proposal', async ({ app, owner, chat }) => {
  await chat.ask('why is api down?');
  await expect(chat.cards).toContainText(/risk.*npm run dev.*api on Studio.*Proposed/);
  await expect(chat.field).toBeEmpty();

  await app.button('Review & approve').click();
  await expect(app.button('Confirm')).toBeEnabled();
  expect(await owner.call('GET /commands')).toMatchObject([{ status: 'proposed', source: 'chat' }]);
  expect(chat.mac.heard('command')).toEqual([]);

  await app.confirm();
  await app.button('Close').click();
  await expect(chat.cards).toContainText('Done');
  expect(chat.mac.heard('command')).toMatchObject([{ kind: 'restart_project', project: 'api' }]);
});

test('a rejected or expired proposal never reaches the Mac', async ({ app, server, chat }) => {
  await app.button('Why is api down?').click();
  await app.button('Reject').click();
  await expect(chat.cards).toContainText('Rejected');

  await chat.ask('why is api down?');
  await expect(chat.cards.nth(1)).toContainText('Proposed');
  await server.advance(TIMING.proposal);
  await expect(chat.cards.nth(1)).toContainText('Expired');
  await expect(app.button('Review & approve')).toBeHidden();
  expect(chat.mac.heard('command')).toEqual([]);
});

test('a sleeping Mac’s answer comes from cached status, and says so', async ({
  page,
  app,
  server,
  owner,
  chat,
}) => {
  const air = await server.addMac(owner, { name: 'Travel Air', projects: [{ name: 'blog' }] });
  await air.sleep();
  await page.getByRole('button', { name: 'Change Mac' }).click();
  await page.getByRole('radio', { name: 'Travel Air' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await chat.field.fill('what is running?');
  await app.button('Send').click();
  await expect(chat.answer).toContainText(/Travel Air is asleep.*cached status.*\d\d:\d\d.*blog/);

  await test.step('the list shows the thread until it is deleted', async () => {
    await page.getByRole('button', { name: /^Back/ }).click();
    await page.getByRole('button', { name: /^What is running\?.*Travel Air/ }).click();
    await app.button('Delete chat').click();
    await app.button('Delete').click();
    await expect(app.text('No chats yet')).toBeVisible();
    expect(await owner.call('GET /threads')).toEqual([]);
  });
});

test('offline, history is readable and a question stays a draft', async ({
  page,
  app,
  server,
  owner,
  chat,
}) => {
  await chat.ask('why is api down?');
  await expect(app.button('Review & approve')).toBeEnabled();

  await server.stop();
  await expect(app.button('Review & approve')).toBeDisabled();
  await chat.field.fill('and the disk?');
  await chat.field.press('Enter');
  await expect(app.button('Send')).toBeDisabled();
  await page.waitForFunction(() => localStorage['pomona.cache'].includes('and the disk?'));

  await server.start();
  await expect(app.button('Send')).toBeEnabled();
  await page.reload();
  await expect(chat.field).toHaveValue('and the disk?');
  const [{ id }] = await owner.call('GET /threads');
  expect(await owner.call('GET /threads/:id/messages', { id })).toHaveLength(2);
});

test.describe('with a model that fails once', () => {
  const text = [
    '**api** wrote `EADDRINUSE` ![a chart](/chart.png) <img src="/tag.png">',
    '- [Approve](/commands/1/confirm)',
  ].join('\n\n');
  test.use({
    async serverOptions({}, use) {
      let calls = 0;
      const reply = async () => ({ text: ++calls === 1 ? '' : text, toolCalls: [] });
      await use({ chatModel: { reply } });
    },
  });

  test('Retry keeps the question, and the answer loads and links nothing', async ({
    app,
    chat,
  }) => {
    await chat.ask('what happened?');
    await app.button('Retry').click();

    await expect(chat.answer.getByRole('listitem')).toHaveText('•Approve (/commands/1/confirm)');
    await expect(chat.answer).toContainText('api wrote EADDRINUSE a chart <img src="/tag.png">');
    await expect(chat.answer.locator('img, a')).toHaveCount(0);
    await expect(app.text('what happened?')).toHaveCount(1);
    await expect(app.button('Retry')).toBeHidden();
  });
});

test.describe('without a model', () => {
  test.use({ serverOptions: { chatModel: null } });

  test('Chat says how to set one up', async ({ page, app, owner }) => {
    await app.open('/chat', owner);
    await expect(page.getByText('CHAT_URL=')).toBeVisible();
    await expect(app.button('New chat')).toBeHidden();
  });
});
