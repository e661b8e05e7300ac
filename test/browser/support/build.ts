import { join, resolve } from 'node:path';

/** What the test server serves: the dev entry's browser build, whose notifications are scripted. */
export const BUILD_FOLDER = resolve(process.env.BROWSER_BUILD ?? '.cache/browser');
export const APP_FOLDER = join(BUILD_FOLDER, 'app');
