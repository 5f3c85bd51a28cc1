import { useSyncExternalStore } from 'react';
import { KINDS } from '../../core/records';
import { database } from '../data/records';

const collections = Object.values(database.collections);

const WHAT_HAPPENED = {
  unread: 'could not be read. Nothing was changed.',
  newer: 'came from a newer release. Update the app to see it.',
  damaged: 'is damaged. It was left as it is, and the others are unaffected.',
  aside: 'is damaged. It was kept aside, and the others are unaffected.',
};

function describe({ kind, getState }) {
  const { noun } = KINDS[kind];
  const { status, problems } = getState();
  if (status === 'failed') return ['Storage could not be read. Nothing was changed.'];
  return Object.entries(WHAT_HAPPENED).flatMap(([fault, outcome]) => {
    const count = problems.filter((problem) => problem.fault === fault).length;
    return count === 0
      ? []
      : `${count === 1 ? `One stored ${noun}` : `Each of ${count} stored ${noun} records`} ${outcome}`;
  });
}

function subscribe(listener) {
  const stops = collections.map((collection) => collection.subscribe(listener));
  return () => stops.forEach((stop) => stop());
}

const report = () => [...new Set(collections.flatMap(describe))].join('\n');

/** What went wrong in reading stored records, in words; empty when nothing did. */
export default function useStorageFaults() {
  return useSyncExternalStore(subscribe, report);
}
