// Shared, because on Android every `localeCompare` builds a collator of its own.
const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** "mini 2" comes before "Mini 10". */
export const byName = (a: { name: string }, b: { name: string }) =>
  collator.compare(a.name, b.name);
