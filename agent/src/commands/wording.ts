export const countProjects = (count: number) => `${count} ${count === 1 ? 'project' : 'projects'}`;

export function describeDuration(ms: number) {
  const seconds = Math.max(1, Math.round(ms / 1000));
  if (seconds < 60) return `${seconds} s`;
  const rest = seconds % 60;
  return `${Math.floor(seconds / 60)} min${rest ? ` ${rest} s` : ''}`;
}

/** In the decimal units that macOS uses. */
export const describeBytes = (bytes: number) =>
  bytes >= 1e9 ? `${(bytes / 1e9).toFixed(1)} GB` : `${Math.round(bytes / 1e6)} MB`;

/** Joins the parts that are there, ending each with a full stop if it has no ending of its own. */
export const sentences = (...parts: (string | false)[]) =>
  parts.flatMap((part) => (part ? part.replace(/(?<![.!?\u2026])$/, '.') : [])).join(' ');
