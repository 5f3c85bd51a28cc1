import { Parser } from 'htmlparser2';

// "<?xml", "<recipes>", "<!-- made by … -->"
const OPENS_TAG = /^\s*<[?!\p{L}]/u;
// A web page's source is running text with tags in it.
const HTML = /<(?:html|body|div|p|span|table|tr|td|ul|dl|li|br|b|strong|h\d)[\s>/]/i;
const CHUNK_LENGTH = 30000;
// '<?xml version="1.0"?>'
const XML_DECLARATION = /^\s*<\?xml/;

// "FujiFilm:Sharpness"
const withoutPrefix = (name) => name.slice(name.lastIndexOf(':') + 1);

/** The rows of cells in a web page's tables. */
export function rowsOfHtml(text) {
  const rows = [];
  let isInCell = false;
  const isCell = (name) => name === 'td' || name === 'th';
  const append = (words) => isInCell && rows.at(-1).push(rows.at(-1).pop() + words);
  new Parser({
    onopentag(name) {
      if (name === 'tr') {
        isInCell = false;
        rows.push([]);
      }
      if (name === 'br') append('\n');
      if (isCell(name) && rows.length > 0) isInCell = rows.at(-1).push('') > 0;
    },
    ontext: append,
    onclosetag: (name) => (isInCell &&= !isCell(name)),
  }).end(text);
  return rows.map((row) => row.map((cell) => cell.trim()));
}

export const isXml = (text) => OPENS_TAG.test(text) && (XML_DECLARATION.test(text) || !HTML.test(text.slice(0, 2000)));

/** Returns `{ root, isCutOff }`, where an element is `{ name, attributes, children, text }`. Several top elements are allowed. */
export function* parseXml(text) {
  const root = { name: '', attributes: {}, children: [], text: '' };
  const open = [root];
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        const element = { name: withoutPrefix(name), attributes, children: [], text: '' };
        open.at(-1).children.push(element);
        open.push(element);
      },
      ontext: (words) => (open.at(-1).text += words),
      onclosetag: () => open.pop(),
    },
    { xmlMode: true },
  );
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    parser.write(text.slice(start, start + CHUNK_LENGTH));
    yield;
  }
  const isCutOff = open.length > 1;
  parser.end();
  return { root, isCutOff };
}

/** An element as plain data: its attributes and children by name, with a list for a name that repeats. */
export function dataOf({ name, attributes, children, text }, depth = 0) {
  const inner = (child) => (depth < 100 ? dataOf(child, depth + 1) : '');
  // Apple's property lists give a key and its value as neighbours.
  if (name === 'dict')
    return new Map(
      children.flatMap((child, at) =>
        child.name === 'key' && children[at + 1] ? [[child.text, inner(children[at + 1])]] : [],
      ),
    );
  if (name === 'array') return children.map(inner);
  const own = Object.entries(attributes).filter(([key]) => !key.startsWith('xml'));
  if (children.length === 0 && own.length === 0) return name === 'true' || name === 'false' ? name : text;
  const group = new Map(own.map(([key, value]) => [withoutPrefix(key), [value]]));
  for (const child of children) {
    if (!group.has(child.name)) group.set(child.name, []);
    group.get(child.name).push(inner(child));
  }
  if (text.trim()) group.set('', [text]);
  return new Map([...group].map(([key, values]) => [key, values.length === 1 ? values[0] : values]));
}
