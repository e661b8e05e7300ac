import { accountsArea } from './accounts';
import { alertsArea } from './alerts';
import type { Area } from './area';
import { chatArea } from './chat';
import { commandsArea } from './commands';
import { fleetArea } from './fleet';
import { healthArea } from './http/health';
import { logsArea } from './logs';
import { notificationsArea } from './notifications';
import { projectsArea } from './projects';
import { realtimeArea } from './realtime';
import { teamsArea } from './teams';

export const areas: Area[] = [
  healthArea,
  realtimeArea,
  accountsArea,
  teamsArea,
  fleetArea,
  projectsArea,
  commandsArea,
  logsArea,
  alertsArea,
  notificationsArea,
  chatArea,
];
