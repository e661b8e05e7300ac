import type { AlertType } from '@pomona/protocol';

export interface ProjectConfig {
  name: string;
  command: string;
  cwd: string;
  /** The ports it is expected to listen on. */
  ports: number[];
  env: Record<string, string>;
  autostart: boolean;
  restart: 'never' | 'on-crash';
}

export type CertificateSource = {
  /** As written in the file. */
  name: string;
  selfRenewing: boolean;
} & ({ kind: 'file'; path: string } | { kind: 'address'; host: string; port: number });

export interface FixConfig {
  name: string;
  command: string;
  cwd: string;
  for?: AlertType;
}

export interface Config {
  projects: ProjectConfig[];
  certificates: CertificateSource[];
  fixes: FixConfig[];
}

export const EMPTY_CONFIG: Config = { projects: [], certificates: [], fixes: [] };
