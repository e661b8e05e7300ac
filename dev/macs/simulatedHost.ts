import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Host, PowerEvent } from '@pomona/agent/host';
import { RESTART_COMMAND_LINE } from '@pomona/agent/macos/restart';
import type { MacProfile } from './profiles';

/** Carries wake packets between the simulated Macs of one process. None reaches a real network. */
export const simulatedLans = new EventEmitter().setMaxListeners(0);
export const wakeChannel = ({ lanId, mac }: { lanId: string; mac: string }) => `${lanId} ${mac}`;

const wobble = (pct: number, by: number) =>
  Math.min(100, Math.max(0, Math.round(pct + (Math.random() * 2 - 1) * by)));

/** A Mac made of plain values: change `state`, and the agent reports the change. */
export function createSimulatedHost(profile: MacProfile, onRestart: () => void) {
  const power = new EventEmitter<{ event: [PowerEvent] }>();
  const state = {
    ...structuredClone(profile),
    hardwareId: `simulated ${profile.name}`,
    bootId: randomUUID() as string,
    bootedAt: Date.now() - profile.uptimeMs,
    asleep: false,
  };

  const host: Host = {
    async identity() {
      const { hardwareId, bootId, name, model, osVersion } = state;
      return { hardwareId, bootId, name, model, osVersion };
    },
    vitals: async () => ({
      uptimeSec: (Date.now() - state.bootedAt) / 1000,
      cpuPct: wobble(state.cpuPct, 5),
      memoryPct: wobble(state.memoryPct, 2),
      battery: state.battery,
      disk: {
        totalBytes: state.diskTotalBytes,
        freeBytes: Math.round(state.diskTotalBytes * (1 - state.diskUsedPct / 100)),
      },
    }),
    restartFacts: async () => ({ commandLine: RESTART_COMMAND_LINE, ...state.restart }),
    serves: async () => state.restart.hostsServer ?? false,
    restart: async () => onRestart(),
    network: async () => state.network,
    async sendWakePackets({ mac }) {
      simulatedLans.emit(wakeChannel({ ...state.network, mac }));
    },
    watchPower(listener) {
      power.on('event', listener);
      return () => power.off('event', listener);
    },
    inDarkWake: async () => state.asleep,
    async wakeFully() {
      state.asleep = false;
    },
  };

  return {
    host,
    state,
    announce(event: PowerEvent) {
      state.asleep = event === 'sleep';
      power.emit('event', event);
    },
    boot() {
      Object.assign(state, { bootId: randomUUID(), bootedAt: Date.now(), asleep: false });
    },
  };
}
