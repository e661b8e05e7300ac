import { execFile } from 'node:child_process';

const TIMEOUT_MS = 20_000;

export interface ToolResult {
  /** `killed`: a signal ended the tool, so it gave no answer of its own. */
  outcome: 'succeeded' | 'failed' | 'killed';
  stdout: string;
  /** What the tool said went wrong, or why it could not be run. */
  problem: string;
}

/** Runs one of macOS's own programs, by absolute path and without a shell. It never rejects. */
export type RunTool = (file: string, args?: string[], input?: string) => Promise<ToolResult>;

export const runTool: RunTool = (file, args = [], input = '') =>
  new Promise((resolve) => {
    const child = execFile(file, args, { timeout: TIMEOUT_MS }, (error, stdout, stderr) => {
      if (!error) return resolve({ outcome: 'succeeded', stdout, problem: '' });
      const problem = stderr.trim() || error.message.trim();
      resolve({ outcome: error.signal ? 'killed' : 'failed', stdout, problem });
    });
    // A tool that exits without reading closes the pipe; its exit status tells the story.
    child.stdin?.on('error', () => undefined).end(input);
  });
