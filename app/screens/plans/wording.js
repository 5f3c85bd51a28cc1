import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const FEATURE = 'Shoot planning';

export const CHECKLISTS = [
  { list: 'shots', mark: 'done', title: 'Shot list', noun: 'Shot', add: 'Add a shot' },
  { list: 'gear', mark: 'packed', title: 'Gear list', noun: 'Gear', add: 'Add gear' },
];

/** A wall clock, as 'Sun 28 Mar 2027, 06:30'. */
export const describeClock = ({ date, time }) => `${format(parseISO(date), 'EEE d MMM yyyy')}, ${time}`;

export const placeUnlessTitle = ({ title, placeName }) => (title === placeName ? [] : [placeName]);
