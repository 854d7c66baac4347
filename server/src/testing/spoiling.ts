/** JSON that `JSON.stringify` cannot write, as text. */
const UNWRITABLE = ['1e999', '-0', '123456789012345678901234567890', '['.repeat(50_000) + ']'.repeat(50_000)];

const ODD_VALUES = [
  ...[null, true, [], [null], [[]], {}, { constructor: null }, JSON.parse('{"__proto__":{"role":"admin"}}')],
  ...[0, -1, 0.5, 4, 32_768, 2 ** 31, 2 ** 53 - 1, 1e308, 1_728_000_000],
  ...['', ' ', '\0', 'a\0b', '\ud800', '%', '_', '\\', '\'"; --', '__proto__', 'constructor', 'toString'],
  ...['🙂'.repeat(29), 'e' + '\u0301'.repeat(3000), 'x'.repeat(64), 'x'.repeat(20_000)],
  ...['0', '-1', '999999999999999', '999999999999999_999999999999999', '9'.repeat(40)],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2999-12-31T23:59:59.999999999Z', '2027-02-30'],
  ...['0000-01-01', '9999-12-31', '00000000-0000-0000-0000-000000000000', '/images/none', 'test:none'],
];

/** Every odd value, and these real ids, each of which is wrong in most places, as JSON. */
const oddJson = (ids: string[]) => [
  ...[...ODD_VALUES, ...ids].map((value) => JSON.stringify(value)),
  ...UNWRITABLE,
];

/** The same for a path or a query, with escapes that do not decode. */
export const oddUrlParts = (ids: string[]) => [
  ...[...ODD_VALUES, ...ids]
    .filter((value) => typeof value !== 'object')
    .map((value) => encodeURIComponent(Buffer.from(String(value)).toString())),
  ...['%', '%ff', '%ed%a0%80', '..%2f..', 'a&cursor=1&cursor=2'],
];

const HOLE = '"<hole>"';

/** `value` as JSON, once for each place in it, the whole included, with a hole there. A key is a place too. */
function holesIn(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [HOLE];
  const inner = Object.entries(value).flatMap(([key, child]) => {
    const withChild = (next: unknown) =>
      JSON.stringify(Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: next }));
    const holes = holesIn(child).map((hole) => withChild(JSON.parse(hole)));
    return Array.isArray(value) ? holes : [...holes, withChild(child).replace(`"${key}":`, `${HOLE}:`)];
  });
  return [HOLE, ...inner];
}

/** The body with each odd value in each place, then with two places spoiled at once, then broken. */
export function spoiledBodies(body: unknown, ids: string[], random: () => number): string[] {
  const odd = oddJson(ids);
  const pick = <Item>(items: Item[]) => items[Math.floor(random() * items.length)] as Item;
  const fill = (holed: string, json: string) => holed.replace(HOLE, () => json);
  const holes = holesIn(body);
  const isKey = (holed: string) => holed.includes(`${HOLE}:`);
  const once = holes.flatMap((holed) =>
    (isKey(holed) ? ['"__proto__"', '"\\u0000"'] : odd).map((json) => fill(holed, json)),
  );
  const values = holes.filter((holed) => !isKey(holed));
  const twice = Array.from({ length: 30 }, () => {
    const first = fill(pick(values), JSON.stringify(pick([...ids, null, 0, true])));
    return fill(pick(holesIn(JSON.parse(first))), pick(odd));
  });
  const whole = JSON.stringify(body);
  return [
    ...once,
    ...twice,
    '',
    whole.slice(0, -1),
    `${whole}}`,
    `\ufeff${whole}`,
    `"${'x'.repeat(2 ** 20)}"`,
  ];
}

/** Uploads that are cut off, mislabelled or not what they say, each with its content type. */
export function spoiledUploads(content: string | Uint8Array, random: () => number): [string, Buffer][] {
  const file = Buffer.from(content);
  const type = 'multipart/form-data; boundary=edge';
  const form = (bytes: Uint8Array, disposition = 'name="file"; filename="a.csv"') =>
    Buffer.concat(
      [`--edge\r\ncontent-disposition: form-data; ${disposition}\r\n\r\n`, bytes, '\r\n--edge--\r\n'].map(
        (part) => Buffer.from(part),
      ),
    );
  const noise = () => file.map((byte) => (random() < 0.05 ? Math.floor(256 * random()) : byte));
  const forms = [
    ...Array.from({ length: 8 }, () => form(noise())),
    ...[0, 10, 40, -14, -4].map((end) => form(file).subarray(0, end)),
    ...['', '\0', 'PK\x03\x04', '"', '<svg/>'].map((text) => form(Buffer.from(text))),
    ...[
      'name="other"; filename="a"',
      'name="file"',
      'name="__proto__"',
      'name="file"; filename="\0"',
      '',
    ].map((disposition) => form(file, disposition)),
    form(file.subarray(0, file.length >> 1)),
  ];
  const types = ['multipart/form-data', `${type}2`, 'application/json', 'text/plain', ';'];
  return [
    ...forms.map((bytes): [string, Buffer] => [type, bytes]),
    ...types.map((other): [string, Buffer] => [other, form(file)]),
  ];
}
