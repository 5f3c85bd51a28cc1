// Each engine's own full-text index, behind one shape. Words, tags and the simulation share the index: a tag's term
// begins with "#" and a simulation's with "@", as no word can.
import { byEngine } from '../../database/engines.js';
import * as postgres from './postgres.js';
import * as sqlite from './sqlite.js';

/**
 * @typedef {object} Terms
 * @property {string[]} words A recipe's words. In a search, beginnings of words that must all be found.
 * @property {string[]} tags Folded. In a search, all must be found.
 * @property {string[]} baseSims In a search, any one must be found, unless there are none.
 */

/** What a listing stores in `terms`. */
export const termsColumn = (db, terms) => byEngine(db, { postgres, sqlite }).termsColumn(terms);

/**
 * The SQL condition that finds the listings with these terms, of which there must be at least one. With `newest`, only
 * the last `newest.count` of them that lie before the position `newest.before` are needed.
 */
export const termsCondition = (db, terms, newest) =>
  byEngine(db, { postgres, sqlite }).termsCondition(terms, db, newest);
