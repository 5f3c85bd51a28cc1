const START_OF_SCAN = 0xda;
const COMMENT = 0xfe;
const RAF_PREVIEW_AT = 84;

export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
export const startsWith = (bytes, text) => [...text].every((letter, index) => bytes[index] === letter.charCodeAt(0));

/** The segments before the picture data, as `{ marker, start, end, body }`. The walk ends at the first fault. */
export function* segmentsOf(bytes) {
  if (!startsWith(bytes, '\xff\xd8')) return;
  for (let start = 2; start + 4 <= bytes.length && bytes[start] === 0xff;) {
    const marker = bytes[start + 1];
    const end = start + 2 + ((bytes[start + 2] << 8) | bytes[start + 3]);
    // Any marker may be preceded by filler bytes.
    if (marker === 0xff) start += 1;
    else if (end < start + 4 || end > bytes.length) return;
    else {
      yield { marker, start, end, body: bytes.subarray(start + 4, end) };
      if (marker === START_OF_SCAN) return;
      start = end;
    }
  }
}

/** Where a RAF file keeps its JPEG, as `{ offset, length }`; null for any other file. */
export function rafPreviewOf(head) {
  if (head.length < RAF_PREVIEW_AT + 8 || !startsWith(head, 'FUJIFILMCCD-RAW')) return null;
  return { offset: viewOf(head).getUint32(RAF_PREVIEW_AT), length: viewOf(head).getUint32(RAF_PREVIEW_AT + 4) };
}

// The only application segments that change how the picture is drawn.
const DRAWING_SEGMENTS = { 0xe0: 'JFIF', 0xe2: 'ICC_PROFILE', 0xee: 'Adobe' };

function isMetadata({ marker, body }) {
  if (marker in DRAWING_SEGMENTS) return !startsWith(body, DRAWING_SEGMENTS[marker]);
  return marker === COMMENT || marker >> 4 === 0xe;
}

/** The same picture without Exif, XMP, IPTC and comments, which hold places and serial numbers. Null when it is no JPEG. */
export function stripMetadata(bytes) {
  const stripped = new Uint8Array(bytes.length);
  stripped.set(bytes.subarray(0, 2));
  let length = 2;
  for (const segment of segmentsOf(bytes)) {
    if (isMetadata(segment)) continue;
    const isLast = segment.marker === START_OF_SCAN;
    const kept = bytes.subarray(segment.start, isLast ? bytes.length : segment.end);
    stripped.set(kept, length);
    length += kept.length;
    if (isLast) return length === bytes.length ? bytes : stripped.slice(0, length);
  }
  return null;
}
