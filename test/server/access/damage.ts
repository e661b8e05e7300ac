import { COMMAND_KINDS, PROJECT_STATES } from '@pomona/protocol';
import fc from 'fast-check';

/** Values that pass a loose check and then upset PostgreSQL, JSON or a date parser. */
const AWKWARD = {
  string: [
    ...[
      '',
      ' ',
      '\0',
      'a\0b',
      '\ud800',
      '😀'.repeat(20),
      'é'.repeat(299),
      'x'.repeat(5000),
      `'"\\%_{}`,
      'a\r\nb',
    ],
    ...['__proto__', 'constructor', '00000000-0000-0000-0000-000000000000'],
    ...['0000-01-01T00:00:00Z', '1000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.9999-23:59'],
    ...[`2027-01-01T00:00:00.${'9'.repeat(300)}Z`, '2027-02-30T00:00:00Z'],
    ...COMMAND_KINDS,
    ...PROJECT_STATES,
  ],
  number: [0, -1, 0.5, 1e-320, 100, 65536, 2 ** 31 - 1, 2 ** 31, -(2 ** 31), 2 ** 53, 1e308],
};

/** Every place in a value, as the keys that lead to it. */
function places(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [[]];
  return [
    [],
    ...Object.entries(value).flatMap(([key, inner]) => places(inner).map((path) => [key, ...path])),
  ];
}

function replaced(
  value: unknown,
  [key, ...rest]: string[],
  change: (old: unknown) => unknown,
): unknown {
  if (key === undefined) return change(value);
  return Object.assign(structuredClone(value), { [key]: replaced(value[key], rest, change) });
}

/**
 * Wholly random input rarely gets past validation, so this changes one place of a valid payload:
 * mostly to an awkward value of the same type, otherwise to anything at all.
 */
export const damages = fc.noBias(
  fc.record({
    place: fc.nat(),
    sameType: fc.constantFrom(true, true, false),
    string: fc.constantFrom(...AWKWARD.string),
    number: fc.constantFrom(...AWKWARD.number),
    anything: fc.oneof(fc.jsonValue({ stringUnit: 'binary' }), fc.constant(undefined)),
  }),
);

export function damaged(valid: unknown, { place, sameType, string, number, anything }) {
  const all = places(valid);
  return replaced(valid, all[place % all.length], (old) => {
    if (!sameType) return anything;
    if (Array.isArray(old)) return [...old, ...old];
    return typeof old === 'number' ? number : string;
  });
}
