import type { Area } from '../area';
import { showProject } from './read';
import { receiveProjects } from './report';

export const projectsArea: Area = {
  routes: { 'GET /projects/:id': showProject },
  agentEvents: { projects: receiveProjects },
};
