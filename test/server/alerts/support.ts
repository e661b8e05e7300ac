import type { Phone } from '../../support/phone';
import type { ScriptedAgent } from '../../support/scriptedAgent';

export const alertsOf = (phone: Phone, query = {}) => phone.call('GET /alerts', { query });

/** Every alert event that the server has sent to a phone so far. */
export async function alertEvents(phone: Phone) {
  await phone.caughtUp();
  return phone.heard('alert:new');
}

export const crash = (mac: ScriptedAgent, changes = {}) =>
  mac.setProject({ name: 'api', state: 'crashed', lastExitCode: 1, ...changes });
