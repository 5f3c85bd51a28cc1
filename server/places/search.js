import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { searchWords } from '../../core/recipe/search.js';

const MAX_RESULTS = 10;
const MAX_WORDS = 12;
// A town found by its name in another language ranks as one this many times smaller: "Monaco" is also Munich.
const OTHER_NAME_DISCOUNT = 50;
const COUNTRY_NICKNAMES = { US: 'usa america', GB: 'great britain', AE: 'uae', NL: 'holland', TR: 'turkey' };
const countryNames = new Intl.DisplayNames('en', { type: 'region' });

// With a space before each word, `includes` finds the beginnings of words.
const spaced = (text) => searchWords(text).map((word) => ` ${word}`);
// "nsw" for New South Wales
const initialsOf = (name) => searchWords(name).reduce((initials, [letter]) => initials + letter, '');

function areaWords(code, region, regionCode) {
  const names = [countryNames.of(code), region];
  return spaced([...names, ...names.map(initialsOf), code, regionCode, COUNTRY_NICKNAMES[code]].join(' ')).join('');
}

function loadPlaces() {
  const lines = gunzipSync(readFileSync(new URL('places.tsv.gz', import.meta.url)))
    .toString()
    .split('\n');
  const areas = new Map();
  return lines.map((line) => {
    const [name, code, , , , population, region, regionCode, otherNames] = line.split('\t');
    if (!areas.has(code + region)) areas.set(code + region, areaWords(code, region, regionCode));
    return {
      line,
      name: spaced(name).join(''),
      // Already folded. With a comma around each, `includes` finds a whole one or its beginning.
      otherNames: otherNames && `,${otherNames},`,
      area: areas.get(code + region),
      population: Number(population),
    };
  });
}

function present({ place }) {
  const [name, code, lat, lng, timeZone, , region] = place.line.split('\t');
  const country = countryNames.of(code);
  return { name, region: region || null, country, lat: Number(lat), lng: Number(lng), timeZone };
}

/** Each way to part a query into a name and the words after it, which must be the region's or the country's. */
const readingsOf = (words) =>
  words.map((_, index) => {
    const name = words.slice(0, index + 1).join('');
    return { name, otherName: `,${name.trim()}`, rest: words.slice(index + 1) };
  });

/** `{ isWholeName, rank }`, or undefined for a place that the query does not find. */
function matchOf({ name, otherNames, area, population }, words, readings) {
  const isInArea = ({ rest }) => rest.every((word) => area.includes(word));
  const byName = name.includes(words[0]) && words.every((word) => name.includes(word) || area.includes(word));
  if (byName && readings.some((reading) => reading.name === name)) return { isWholeName: true, rank: population };
  const rank = byName ? population : population / OTHER_NAME_DISCOUNT;
  const others = otherNames.includes(readings[0].otherName) ? readings.filter(isInArea) : [];
  if (others.some(({ otherName }) => otherNames.includes(`${otherName},`))) return { isWholeName: true, rank };
  if (byName || (others.length > 0 && otherNames.includes(readings.at(-1).otherName)))
    return { isWholeName: false, rank };
}

let places;

/** Whole names first, then the most populous. The words after a name may be its region or country: "portland or". */
export function searchPlaces(query) {
  const words = spaced(query).slice(0, MAX_WORDS);
  if (words.length === 0) return [];
  places ??= loadPlaces();
  const readings = readingsOf(words);
  const wholeNames = [];
  const others = [];
  for (const place of places) {
    const match = matchOf(place, words, readings);
    if (match) (match.isWholeName ? wholeNames : others).push({ place, rank: match.rank });
  }
  for (const list of [wholeNames, others]) list.sort((a, b) => b.rank - a.rank);
  // A few places are kept for the largest others, so that villages called "San" do not hide San Francisco.
  const kept = Math.max(MAX_RESULTS / 2, MAX_RESULTS - others.length);
  return [...wholeNames.slice(0, kept), ...others.slice(0, MAX_RESULTS)].slice(0, MAX_RESULTS).map(present);
}
