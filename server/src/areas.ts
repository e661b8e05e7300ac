import { alertsArea } from './alerts';
import type { Area } from './area';
import { chatArea } from './chat';
import { commandsArea } from './commands';
import { fleetArea } from './fleet';
import { healthArea } from './http/health';
import { logsArea } from './logs';
import { projectsArea } from './projects';
import { realtimeArea } from './realtime';

export const areas: Area[] = [
  healthArea,
  realtimeArea,
  fleetArea,
  projectsArea,
  commandsArea,
  logsArea,
  alertsArea,
  chatArea,
];
