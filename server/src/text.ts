import { cutText } from '@pomona/protocol';

/** Keeps text within a length, and shows where it was cut. */
export const shortened = (text: string, length: number): string =>
  text.length <= length ? text : `${cutText(text, length - 1).trimEnd()}…`;
