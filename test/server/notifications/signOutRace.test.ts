import { authenticate } from '@pomona/server/accounts/sessions';
import { explainFailure } from '@pomona/server/http/refusal';
import { saveDeviceToken } from '@pomona/server/notifications/deviceTokens';
import { expect } from 'vitest';
import { test } from '../../support/fixtures';

test('a token saved just as its sign-in ends is refused, and is no server error', async ({
  server: { ctx },
  owner,
}) => {
  const caller = await authenticate(ctx, owner.token);
  await owner.call('POST /auth/logout');
  const body = { token: 'late', platform: 'ios', alertPrefs: {} };
  const error = await saveDeviceToken(ctx, { caller, body }).catch((thrown) => thrown);
  expect(explainFailure(ctx, error, 'saving a token').code).toBe('not_found');
});
