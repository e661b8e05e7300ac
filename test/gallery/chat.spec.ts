import { once } from 'node:events';
import { test } from './support/fixtures';

const MARKDOWN = `## Three things to check
1. **api** can’t bind \`:3000\`
2. *web* is fine

> The port has been taken since yesterday.

| Project | Port | State | Memory |
| --- | --- | --- | --- |
| api | 3000 | crashed | 0 MB |

\`\`\`
lsof -nP -iTCP:3000 -sTCP:LISTEN
\`\`\``;

test('chat', async ({ app, page, context, owner, fleet, shoot }) => {
  await app.open('/chat', owner);
  await shoot('empty', 'No chats yet');
  await app.open(`/chat/new?machineId=${fleet.awkward.machineId}`);
  await shoot('new', 'Suggested');
  await page.getByRole('button', { name: 'Change Mac' }).click();
  await shoot('choosing a Mac', 'Ask which Mac?');
  await page.getByRole('radio', { name: /^\W*Studio/ }).click();
  await app.button('Why is api down?').click();
  await shoot('proposal', 'Review & approve');
  await context.setOffline(true);
  await shoot('offline', 'showing cached data');
  await context.setOffline(false);
  await app.button('Reject').click();
  await shoot('rejected', 'Rejected');
  await app.button('Delete chat').click();
  await shoot('deleting', 'Delete this chat?');
  await app.open('/chat');
  await shoot('threads', 'Why is api down?');
});

test.describe(() => {
  test.use({
    async serverOptions({}, use) {
      const answers = ['', MARKDOWN];
      async function reply(_turns, _tools, signal) {
        if (answers.length === 0) await once(signal, 'abort');
        return { text: answers.shift() ?? '', toolCalls: [] };
      }
      await use({ chatModel: { reply } });
    },
  });

  test('answer', async ({ app, page, owner, fleet, shoot }) => {
    await app.open(`/chat/new?machineId=${fleet.studio.machineId}`, owner);
    await app.button('Why is api down?').click();
    await shoot('failed', 'Retry');
    await app.button('Retry').click();
    await shoot('formatted', 'Three things to check');
    await page.getByRole('textbox', { name: 'Question' }).fill('And the disk?');
    await app.button('Send').click();
    await shoot('on its way', 'Thinking');
  });
});

test.describe(() => {
  test.use({ serverOptions: { chatModel: null } });

  test('no model', async ({ app, owner, shoot }) => {
    await app.open('/chat', owner);
    await shoot('chat', 'Chat needs a model');
  });
});
