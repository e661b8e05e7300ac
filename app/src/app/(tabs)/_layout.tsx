export { TabShell as default } from '@/navigation/TabShell';
