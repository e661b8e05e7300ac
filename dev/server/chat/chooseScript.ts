import type { MachineSummary } from '@pomona/server/chat/prompt';
import {
  activity,
  actOnMachine,
  certificateDates,
  diskSpace,
  lastWords,
  load,
  overview,
  portsInUse,
} from './machineScripts';
import { actOnProject, allProjects, diagnoseProject, recentErrors } from './projectScripts';
import type { Script } from './script';

const POLITENESS = /^(?:please |can you |could you )+/;
const PROJECT_VERBS = ['restart', 'start', 'stop'] as const;

const MACHINE_TOPICS: [RegExp, (mac: MachineSummary, question: string) => Script][] = [
  [/^(?:restart|reboot)\b/, actOnMachine('restart_machine')],
  [/^wake\b/, actOnMachine('wake')],
  [/\b(?:disk|space|storage)\b/, diskSpace],
  [/\b(?:cert|ssl|tls|expir)/, certificateDates],
  [/\b(?:ports?|listening)\b/, portsInUse],
  [/\b(?:cpu|memory|slow|bus[iy]|process)/, load],
  [/\b(?:who|happened|changed|activity|commands?|actions?)\b/, activity],
  [/\b(?:silent|unreachable|offline)\b/, lastWords],
  [/\b(?:running|projects)\b/, allProjects],
];

export function chooseScript(typed: string, mac: MachineSummary): Script {
  const question = typed.toLowerCase().replace(POLITENESS, '');
  const words = question.split(/[^\p{L}\p{N}_-]+/u);
  const named = mac.projects.find(({ name }) => words.includes(name.toLowerCase()))?.name;
  const verb = PROJECT_VERBS.find((candidate) => candidate === words[0]);

  if (named && verb) return actOnProject(named, `${verb}_project`);
  if (/\b(?:logs?|errors)\b/.test(question)) return recentErrors(named);
  if (named) return diagnoseProject(named);
  const topic = MACHINE_TOPICS.find(([pattern]) => pattern.test(question))?.[1];
  if (topic) return topic(mac, question);
  const crashed = mac.projects.find(({ state }) => state === 'crashed');
  return crashed && /\b(?:down|crash|fix)/.test(question)
    ? diagnoseProject(crashed.name)
    : overview(mac);
}
