// Cuts a text into records when it is data: a table, JSON, YAML, XML or a profile. Only the content decides, so that
// pasting a file gives the same as opening it.
import { FAILSAFE_SCHEMA, loadAll, mergeTag } from 'js-yaml';
import { RecipeInputError } from '../errors.js';
import { readDelimited } from './formats/delimited.js';
import { recordOfKeyedLines } from './formats/keyedLines.js';
import { parseLiterals } from './formats/literals.js';
import { recordsInProfiles } from './formats/profile.js';
import { dataOf, isXml, parseXml } from './formats/xml.js';
import { recordsInTree, toTree } from './tree.js';

const SAMPLE_LENGTH = 20000;
// "```json", and its closing line
const CODE_FENCE = /^\s*```\w*\n([^]*?)\n```\s*$/;
// '{"name":', '[ {', "[[recipes]]"
const OPENS_DATA = /^\s*(?:\{\s*["'“\w]|\[\s*[{["])/;
// "const recipes = ["
const ASSIGNS_DATA = /\w[\]>]* = [[{]\n/;
// '"highlight": 1', "'highlight' => 1"
const QUOTED_KEY = /["'”]\s?(?::|=>?)\s*["'“\d[{tfn-]/g;
// "filmSimulation:", "film_simulation =", "WBShiftR:"
const CODE_KEY =
  /(?:^|[\s{(,])(?:[A-Za-z][a-z\d]*(?:[A-Z]+[a-z]|[a-z][A-Z]|_[A-Za-z])\w*|[a-z]+(?:-[a-z]+)+|[A-Z]+_[A-Z_]+) ?[:=]/g;
// "  color: 2", "- name: Harbour"
const LOWER_CASE_KEY = /^[ -]*[a-z]\w*:(?: |$)/;
// "White balance:" or "- Name: Harbour", and under it "  Red: 2"
const NESTED_KEY = /^( *)(?:- [^:\n]+: .*|[^\s:#*-][^:\n]*:) *\n\1 +(?:- )?[^\s:#*-][^:\n]*:(?: |$)/m;
// "color: 2,", "Recipe(", "color = 2"
const LINE_OF_CODE = /[,{([]\s*$|^\s*[\w.]+ ?= ?|^\s*[}\])]/;
// "highlight: -2  # was -1"
const COMMENT_AFTER_VALUE = /: [^#\n]{1,80} # /;
// "# Harbour", as a file's first line
const OPENING_HEADING = /^\s*#{1,3} (.{1,60})\n/;
// YAML forbids it, and editors write it.
const TAB_INDENT = /^\t+/gm;
// Between "---" lines at the top of a Markdown page
const FRONT_MATTER = /^---\n([^]*?)\n---\n([^]*)$/;
// "Recipe(film_sim: :astia, wb_red: 2)"
const ONE_LINE_IN_BRACKETS = /^[^\n]*[{(][^\n]*[})]\W*$/;

const count = (text, pattern) => text.match(pattern)?.length ?? 0;

function shareOfLines(text, pattern) {
  const lines = text.split('\n').filter((line) => line.trim());
  return lines.filter((line) => pattern.test(line.slice(0, 500))).length / lines.length;
}

function attempt(parse) {
  try {
    return parse();
  } catch {
    return undefined;
  }
}

// Every value stays as it was written, so "+2" keeps its sign and "no" is not false.
const parseYaml = (text) =>
  attempt(() =>
    loadAll(
      text.replace(TAB_INDENT, (tabs) => '  '.repeat(tabs.length)),
      { schema: FAILSAFE_SCHEMA.withTags(mergeTag) },
    ),
  );

function parseYamlOrFrontMatter(text) {
  const [, head, body] = FRONT_MATTER.exec(text) ?? [];
  const documents = parseYaml(text);
  if (!head || documents?.every((document) => typeof document === 'object')) return documents;
  const [matter] = parseYaml(head) ?? [];
  return matter && { ...matter, '': body };
}

/** Returns `{ data, isCutOff? }` for nested data, or undefined for any other text. */
function* parseData(input) {
  const text = input.replaceAll('\u00a0', ' ');
  const sample = text.slice(0, SAMPLE_LENGTH);
  const opensData = OPENS_DATA.test(sample);
  const json = opensData ? attempt(() => JSON.parse(text)) : undefined;
  if (json) return { data: json };
  const codeKeys = count(sample, CODE_KEY);
  const linesOfCode = shareOfLines(sample, LINE_OF_CODE);
  const isCode = count(sample, QUOTED_KEY) >= 2 || codeKeys >= 2 || shareOfLines(sample, LOWER_CASE_KEY) > 0.5;
  const isOneLineOfCode = codeKeys >= 2 && ONE_LINE_IN_BRACKETS.test(sample);
  if (opensData || ASSIGNS_DATA.test(sample) || (isCode && linesOfCode > 0.5) || isOneLineOfCode)
    return yield* parseLiterals(text);
  const mayBeYaml = NESTED_KEY.test(sample) || (isCode && (codeKeys >= 1 || COMMENT_AFTER_VALUE.test(sample)));
  const yaml = mayBeYaml ? parseYamlOrFrontMatter(text) : undefined;
  if (yaml) return { data: yaml };
  return codeKeys >= 3 || count(sample, QUOTED_KEY) >= 3 ? yield* parseLiterals(text) : undefined;
}

function* readNested({ data, isCutOff }, text) {
  const records = yield* recordsInTree(yield* toTree(data, 4 * text.length));
  if (isCutOff && records.length > 1)
    throw new RecipeInputError('This data ends in the middle of a recipe. Copy or save all of it, and try again.');
  return records.map((record) => ({ ...record, isCutGuessed: Boolean(isCutOff) }));
}

function* readXml(text) {
  const { root, isCutOff } = yield* parseXml(text);
  const profiles = recordsInProfiles(root);
  if (profiles.length > 0 && isCutOff)
    throw new RecipeInputError('This profile ends before its last setting. Save it again from X RAW Studio.');
  return profiles.length > 0 ? profiles : yield* readNested({ data: dataOf(root), isCutOff }, text);
}

/** Returns `{ records, outside }`, or undefined for running text. It yields now and then, so that the work can be spread out. */
export function* cutIntoRecords(input) {
  const text = CODE_FENCE.exec(input)?.[1] ?? input;
  const isMarkedData = isXml(text) || OPENS_DATA.test(text);
  // The cells of a table may hold anything, so it is looked for before the formats that show only in their keys.
  const table = isMarkedData ? undefined : readDelimited(text);
  if (table) return table;
  yield;
  const parsed = isXml(text) ? undefined : yield* parseData(text);
  yield;
  const records = isXml(text) ? yield* readXml(text) : parsed ? yield* readNested(parsed, text) : [];
  if (records.length === 1) records[0].title ??= OPENING_HEADING.exec(text)?.[1];
  if (records.length > 0) return { records, outside: [] };
  const lone = recordOfKeyedLines(text);
  return lone && { records: [lone], outside: [] };
}
