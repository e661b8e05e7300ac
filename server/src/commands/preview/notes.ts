import type { NoteTopic, PreviewNote, Risk } from '@pomona/protocol';

export interface Preview {
  risk: Risk;
  notes: PreviewNote[];
}

export const effect = (topic: NoteTopic, text: string, names: string[] = []): PreviewNote => ({
  topic,
  text,
  names,
  warning: false,
});

export const warning = (...note: Parameters<typeof effect>): PreviewNote => ({
  ...effect(...note),
  warning: true,
});

/** Leaves out the notes whose condition didn't hold. */
export const preview = (
  risk: Risk,
  notes: (PreviewNote | false | null | undefined)[],
): Preview => ({
  risk,
  notes: notes.filter((note) => !!note),
});

const MOST_LISTED = 8;
const conjunction = new Intl.ListFormat('en-GB');

/** Such as "api, web and worker". A long list ends in a count. */
export function listed(items: (string | number)[]): string {
  const names = items.map(String);
  if (names.length <= MOST_LISTED) return conjunction.format(names);
  const shown = names.slice(0, MOST_LISTED - 1);
  return conjunction.format([...shown, `${names.length - shown.length} more`]);
}
