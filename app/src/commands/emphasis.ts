import { escapeRegExp } from '@/lib/escapeRegExp';

/** Splits a sentence around the names in it. Every second part, from the second on, is a name. */
export function splitAtNames(sentence: string, names: readonly string[]): string[] {
  const longestFirst = names.filter(Boolean).sort((a, b) => b.length - a.length);
  if (longestFirst.length === 0) return [sentence];
  return sentence.split(new RegExp(`(?<!\\w)(${longestFirst.map(escapeRegExp).join('|')})(?!\\w)`));
}
