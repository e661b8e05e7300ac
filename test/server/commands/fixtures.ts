import type { CommandKind, Proposal } from '@pomona/protocol';
import { test as base } from '../../support/fixtures';

export const test = base.extend<{ onApi: (kind: CommandKind) => Proposal }>({
  async onApi({ owner, mac: { machineId } }, use) {
    const { projects } = await owner.machine(machineId);
    const projectId = projects.find(({ name }) => name === 'api')?.id;
    await use((kind) => ({ machineId, projectId, kind }));
  },
});
