import { extname, join } from 'node:path';
import compression from 'compression';
import express, { Router } from 'express';
import { APP_PATH } from './links';

const AGENT_FILE = 'pomona-agent.mjs';

/** Expo names every file in these folders after its content, so a browser may keep it for good. */
const FINGERPRINTED = ['/_expo/static', '/assets'];

function browserBuild(root: string): Router {
  const router = Router();
  for (const folder of FINGERPRINTED) {
    router.use(folder, express.static(join(root, folder), { immutable: true, maxAge: '1y' }));
  }
  router.use(express.static(root));
  // The app does its own routing. A missing file still gets a 404 rather than a page.
  router.get('/*screen', (request, response, next) => {
    if (extname(request.path)) next();
    else response.sendFile('index.html', { root });
  });
  return router;
}

/** Serves the browser build and the agent from the build's folder, and nothing else that is in it. */
export function builtFiles(buildFolder: string): Router {
  const compressed = compression();
  return Router()
    .get('/', (_request, response) => response.redirect(`${APP_PATH}/`))
    .get(`/${AGENT_FILE}`, compressed, (_request, response) =>
      response.sendFile(AGENT_FILE, { root: buildFolder }),
    )
    .use(APP_PATH, compressed, browserBuild(join(buildFolder, 'app')));
}
