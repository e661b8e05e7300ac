import { refresh } from './refresh';

export const useRefresh = () => refresh;
