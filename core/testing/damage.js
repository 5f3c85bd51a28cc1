import fc from 'fast-check';

/** Copies of `bytes` with a few of them replaced, and sometimes with the end cut off. */
export function anyDamage(bytes) {
  const position = fc.noBias(fc.nat(bytes.length - 1));
  const value = fc.oneof(fc.constantFrom(0, 0xff), fc.nat(0xff));
  const changes = fc.array(fc.tuple(position, value), { minLength: 1, maxLength: 6 });
  const length = fc.oneof({ arbitrary: fc.constant(bytes.length), weight: 4 }, position);
  return fc.tuple(changes, length).map(([replacements, end]) => {
    const copy = Uint8Array.from(bytes);
    for (const [at, byte] of replacements) copy[at] = byte;
    return copy.subarray(0, end);
  });
}
