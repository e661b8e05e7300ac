import { expect } from 'vitest';
import { test } from '../../support/fixtures';

test('a report publishes only the projects that changed, and the Mac’s counts', async ({
  owner,
  mac,
}) => {
  const [api] = (await owner.machine(mac.machineId)).projects;
  await owner.caughtUp();
  owner.forget();

  await mac.emit('projects', mac.projects);
  await mac.setProject({
    name: 'api',
    state: 'crashed',
    lastExitCode: 1,
    exitedAt: '2026-03-01T10:00:00+01:00',
  });
  await owner.caughtUp();
  const crashed = {
    ...api,
    state: 'crashed',
    lastExitCode: 1,
    exitedAt: '2026-03-01T09:00:00.000Z',
    revision: 2,
  };
  expect(owner.heard('project:state')).toEqual([crashed]);
  expect(await owner.call('GET /projects/:id', { id: api.id })).toEqual(crashed);
  expect(owner.heard('machine:state')).toMatchObject([
    { projectsRunning: 1, projectsCrashed: 1, projectsTotal: 2 },
  ]);
});

test('a project that leaves the list is removed', async ({ owner, mac }) => {
  const [api, web] = (await owner.machine(mac.machineId)).projects;
  await mac.emit('projects', mac.projects.slice(1));
  expect(await owner.waitFor('project:removed')).toEqual({ id: api.id });
  expect(await owner.machine(mac.machineId)).toMatchObject({ projects: [web], projectsTotal: 1 });
  await expect(owner.call('GET /projects/:id', { id: api.id })).rejects.toMatchObject({
    status: 404,
  });
});

test('a faulty list is refused whole, and nothing is lost', async ({ owner, mac }) => {
  const before = await owner.machine(mac.machineId);
  const [api] = mac.projects;
  for (const list of [[api, api], [{ ...api, state: 'paused' }], null, { projects: [] }]) {
    expect(await mac.emit('projects', list)).toMatchObject({ error: { code: 'malformed' } });
  }
  expect(await owner.machine(mac.machineId)).toEqual(before);
});

test('reports sent without waiting take effect in order', async ({ owner, mac }) => {
  const pids = Array.from({ length: 30 }, (_, index) => 100 + index);
  await Promise.all(pids.map((pid) => mac.setProject({ name: 'api', pid })));
  await owner.caughtUp();
  expect(owner.heard('project:state').flatMap(({ pid }) => pid ?? [])).toEqual(pids);
});

test('a time from a broken clock is dropped, and the state is kept', async ({ owner, mac }) => {
  await mac.setProject({ name: 'api', state: 'starting', startedAt: '9999-12-31T23:59:59-12:00' });
  const { projects } = await owner.machine(mac.machineId);
  expect(projects[0]).toMatchObject({ state: 'starting', startedAt: null });
});
