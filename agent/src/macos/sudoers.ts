export const SHUTDOWN = ['/sbin/shutdown', '-r', 'now'];

const COVERS_SHUTDOWN = ['ALL', '/sbin/', '/sbin/shutdown', '/sbin/shutdown *', SHUTDOWN.join(' ')];

export const sudoersRule = (user: string) => `${user} ALL=(root) NOPASSWD: ${SHUTDOWN.join(' ')}`;

/**
 * Reads `sudo -l`. Asking sudo about the one command would not do: it says yes to any
 * administrator, even one who would be asked for a password. As in sudo, the last match wins.
 */
export function allowsRestartWithoutPassword(listing: string): boolean {
  const rules = listing.split(/may run the following commands[^:]*:/)[1] ?? '';
  let allowed = false;
  for (const rule of rules.split(/\n\s*(?=\()/)) {
    let asRoot = false;
    let withoutPassword = false;
    // A run-as list and a tag carry over to the commands that follow them in the same rule.
    for (const entry of rule.replace(/\s+/g, ' ').split(/, (?![^(]*\))/)) {
      const [, runAs, tags = '', command = ''] =
        /^(?:\(([^):]*)[^)]*\) )?((?:[A-Z_]+: )*)(.*)$/.exec(entry.trim()) ?? [];
      if (runAs !== undefined) asRoot = /(^|, )(root|ALL)\b/.test(runAs) && !/!root/.test(runAs);
      if (tags.includes('PASSWD:')) withoutPassword = tags.includes('NOPASSWD:');
      if (asRoot && COVERS_SHUTDOWN.includes(command.replace(/^!/, ''))) {
        allowed = withoutPassword && !command.startsWith('!');
      }
    }
  }
  return allowed;
}
