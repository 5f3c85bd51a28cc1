import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { searchWords } from '../../core/recipe/search.js';

const MAX_RESULTS = 10;
const countryNames = new Intl.DisplayNames('en', { type: 'region' });

// With a space before each word, `includes` finds the beginnings of words.
const spaced = (text) => searchWords(text).map((word) => ` ${word}`);

function loadPlaces() {
  const lines = gunzipSync(readFileSync(new URL('places.tsv.gz', import.meta.url)))
    .toString()
    .split('\n');
  const countries = new Map();
  return lines.map((line) => {
    const [name, code] = line.split('\t', 2);
    if (!countries.has(code)) countries.set(code, spaced(`${countryNames.of(code)} ${code}`).join(''));
    return { line, name: spaced(name).join(''), country: countries.get(code) };
  });
}

function present({ line }) {
  const [name, code, lat, lng, timeZone] = line.split('\t');
  return { name, country: countryNames.of(code), lat: Number(lat), lng: Number(lng), timeZone };
}

let places;

/** Whole names first, then the most populous. The words after the first may name the country: "porto portugal". */
export function searchPlaces(query) {
  const words = spaced(query);
  if (words.length === 0) return [];
  places ??= loadPlaces();
  const phrase = `${words.join('')} `;
  const wholeNames = [];
  const others = [];
  for (const place of places) {
    const { name, country } = place;
    if (!name.includes(words[0]) || !words.every((word) => name.includes(word) || country.includes(word))) continue;
    (phrase.startsWith(`${name} `) ? wholeNames : others).push(place);
  }
  // A few places are kept for the largest others, so that villages called "San" do not hide San Francisco.
  const kept = Math.max(MAX_RESULTS / 2, MAX_RESULTS - others.length);
  return [...wholeNames.slice(0, kept), ...others.slice(0, MAX_RESULTS)].slice(0, MAX_RESULTS).map(present);
}
