// A stored plan starts at an instant. Its draft, which the editor holds, has the place's `date` and `time` instead.
import { isWithin } from './phases.js';
import { MINUTE, instantAt, isCalendarDate, isKnownZone, isZoneName, wallClock } from './zones.js';

export const PLAN_LIMITS = { title: 80, placeName: 200, travelMin: 1440, items: 100, itemText: 200, recipes: 7 };

const isText = (text, limit) => typeof text === 'string' && text.trim() !== '' && text.length <= limit;
const isList = (list, limit, isItem) => Array.isArray(list) && list.length <= limit && list.every(isItem);
const isId = (id) => isText(id, 100);
const isTravel = (minutes) => Number.isInteger(minutes) && minutes >= 0 && minutes <= PLAN_LIMITS.travelMin;
const isPlanDate = (date) => /^20\d\d-/.test(date) && isCalendarDate(date);
const isStart = (start) =>
  typeof start === 'string' && /^(1999|20\d\d|2100)-/.test(start) && new Date(start).toJSON() === start;
const isChecklist = (list, mark) =>
  isList(
    list,
    PLAN_LIMITS.items,
    (item) => isText(item?.text, PLAN_LIMITS.itemText) && typeof item[mark] === 'boolean',
  );

export const isValidPlan = (plan) =>
  isText(plan?.title, PLAN_LIMITS.title) &&
  isText(plan.placeName, PLAN_LIMITS.placeName) &&
  isWithin(plan.lat, 90) &&
  isWithin(plan.lng, 180) &&
  isZoneName(plan.timeZone) &&
  isStart(plan.start) &&
  isTravel(plan.travelMin) &&
  typeof plan.remind === 'boolean' &&
  isChecklist(plan.shots, 'done') &&
  isChecklist(plan.gear, 'packed') &&
  (plan.paletteId === null || isId(plan.paletteId)) &&
  isList(plan.recipeIds, PLAN_LIMITS.recipes, isId);

/** Elapsed minutes, so a change of the clocks on the way moves the time shown, not the journey. */
export const leaveTime = ({ start, travelMin }) => new Date(Date.parse(start) - travelMin * MINUTE);

/** The zone to show a place's times in: its own, or UTC on a device too old to know it. */
export const shownZone = ({ timeZone }) => (isKnownZone(timeZone) ? timeZone : 'UTC');

export const draftOf = ({ start, ...plan }) => ({ ...plan, ...wallClock(new Date(start), shownZone(plan)) });

/** What is wrong with a draft's `date` and `time`, by field. */
function validateStart(draft) {
  const { date, time } = draft;
  if (!isPlanDate(date)) return { date: 'Choose a date from 2000 to 2099.' };
  if (!/^([01]\d|2[0-3]):[0-5]\d$/.test(time)) return { time: 'Choose a time.' };
  const shown = wallClock(instantAt(draft, shownZone(draft)), shownZone(draft));
  if (shown.date === date && shown.time === time) return {};
  return { time: `The clocks there go forward past ${time} on this day. Choose another time.` };
}

/** `{ [field]: message }`, empty when the draft can be saved. */
export const validateDraft = (draft) => ({
  ...(!draft.placeName && { place: 'Choose a place.' }),
  ...validateStart(draft),
  ...(!isTravel(draft.travelMin) && { travelMin: `Enter whole minutes from 0 to ${PLAN_LIMITS.travelMin}.` }),
});

const withoutBlanks = (items) => items.map((item) => ({ ...item, text: item.text.trim() })).filter(({ text }) => text);

/** The plan that a valid draft describes. With no title it is named after its place. */
export const planOf = ({ date, time, ...draft }) => ({
  ...draft,
  title: draft.title.trim() || draft.placeName.slice(0, PLAN_LIMITS.title),
  start: instantAt({ date, time }, shownZone(draft)).toISOString(),
  shots: withoutBlanks(draft.shots),
  gear: withoutBlanks(draft.gear),
});
