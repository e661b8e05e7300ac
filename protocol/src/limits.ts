export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Durations, in milliseconds. */
export const TIMING = {
  heartbeat: 30 * SECOND,
  /** Silence after which an online Mac is unreachable. */
  silence: 90 * SECOND,
  /** How long a proposed command waits for Confirm. */
  proposal: 10 * MINUTE,
  /** How long after Confirm an agent may still claim a command. */
  claim: 60 * SECOND,
  /** How long a preview must be visible before Confirm can be pressed. */
  confirmHold: SECOND,
  /** How long a crashed project must run before its alert resolves. */
  recovery: 60 * SECOND,
  pairingCode: 10 * MINUTE,
  diskHistory: DAY,
} as const;

/** Lengths are in characters. */
export const LIMITS = {
  machineName: 40,
  displayName: 60,
  /** The name of a project or a fix in a Mac's file. */
  entryName: 64,
  commandLine: 4000,
  passwordMin: 8,
  passwordMax: 256,
  logLine: 2000,
  logTail: 500,
  logBatch: 5000,
  /** On one phone's socket. */
  logSubscriptions: 100,
  crashLines: 50,
  resultMessage: 2000,
  chatMessage: 4000,
  chatHistory: 20,
  /** One user's questions that are being answered at once. */
  waitingQuestions: 10,
  projectsPerMachine: 500,
  portsPerProject: 100,
  certificatesPerMachine: 200,
  fixesPerMachine: 100,
  pageDefault: 50,
  pageMax: 500,
  requestBytes: 256 * 1024,
  eventBytes: 4 * 1024 * 1024,
  /** From one address. */
  requestsPerMinute: 30_000,
  /** Sent on one socket and not yet acknowledged. */
  waitingEvents: 2000,
  waitingEventBytes: 16 * 1024 * 1024,
} as const;
