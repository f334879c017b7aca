import fc from 'fast-check';

const MALFORMED_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '😀'.repeat(30), 'a'.repeat(5000), '\u202e\r\n', '.'],
  ...['__proto__', 'constructor', "';--", '%', '\\', '{"a",NULL}', '$1', 'null'],
  ...['-1', '1e999', '9'.repeat(18), '9'.repeat(30), 'NaN', '0x10', '00000000-0000-0000-0000-000000000000'],
  ...[
    '2026-02-30',
    '0000-01-01',
    '1850-01-01',
    '2199-12-31',
    '9999-12-31',
    '+275760-09-13',
    '24:00',
    '23:60',
  ],
  ...[
    '0000-01-01T00:00:00Z',
    '1850-01-01T00:00:00+23:59',
    '2199-12-31T23:59:59-23:59',
    '2026-03-14T15:00:60Z',
  ],
  ...[
    'Mars/Olympus',
    'Etc/GMT+99',
    '+23:59',
    'UTC+3',
    'local',
    'utc',
    'US/Pacific-New',
    'SystemV/AST4',
    'IST',
  ],
];

const MALFORMED_NUMBERS = [0, -1, 0.5, 120, 9999, 2 ** 15, 2 ** 31, 2 ** 53, 1e308, -1e308, 1e-320];

export const malformedTextArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom(...MALFORMED_TEXTS) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);

const malformedNumberArbitrary = fc.constantFrom(...MALFORMED_NUMBERS);

const malformedValueArbitrary = fc.oneof(
  malformedTextArbitrary,
  malformedNumberArbitrary,
  fc.constantFrom(undefined, null, true, [], {}, [null], { '\0': 1 }),
  fc.jsonValue({ maxDepth: 2 }),
);

function listNodes(value, path = []) {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [{ path, value }, ...children.flatMap(([key, child]) => listNodes(child, [...path, key]))];
}

function replaceNode(value, [key, ...path], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), { [key]: replaceNode(value[key], path, replacement) });
}

/** Mostly keeps the JSON type, so that the value gets past the type check. */
function createReplacementArbitrary(value) {
  const sameType = { string: malformedTextArbitrary, number: malformedNumberArbitrary }[typeof value];
  return sameType
    ? fc.oneof({ weight: 3, arbitrary: sameType }, malformedValueArbitrary)
    : malformedValueArbitrary;
}

/** `validBody` with one node, at any depth, replaced or removed. */
export function createMutationArbitrary(validBody) {
  return fc
    .constantFrom(...listNodes(validBody))
    .chain(({ path, value }) =>
      createReplacementArbitrary(value).map(replacement => replaceNode(validBody, path, replacement)),
    );
}

export function countNodes(value): number {
  return listNodes(value).length;
}
