import { existsSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { exportWeb } from '../../../scripts/expo';
import { APP_FOLDER } from './build';

test('the dev entry builds for the browser', async () => {
  await exportWeb('dev/app', APP_FOLDER);
  expect(existsSync(`${APP_FOLDER}/index.html`)).toBe(true);
});
