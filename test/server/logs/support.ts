import type { Phone } from '../../support/phone';
import type { ScriptedAgent } from '../../support/scriptedAgent';

export const numbered = (from: number, count: number) =>
  Array.from({ length: count }, (_, index) => `line ${from + index}`);

export function print(
  mac: ScriptedAgent,
  project: string | null,
  texts: string[],
  { level = 'info', ts = new Date().toISOString(), ...batch } = {},
) {
  return mac.emit('logs', { project, lines: texts.map((text) => ({ ts, level, text })), ...batch });
}

export const textsHeard = (phone: Phone) =>
  phone.heard('log:line').flatMap((lines) => lines.map(({ text }) => text));

export async function projectIdOf(phone: Phone, mac: ScriptedAgent, wanted: string) {
  const { projects } = await phone.machine(mac.machineId);
  return projects.find(({ name }) => name === wanted)?.id;
}
