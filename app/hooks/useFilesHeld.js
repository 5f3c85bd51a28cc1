import { useEffect } from 'react';
import { holdFiles } from '../../core/records';
import { database } from '../data/records';

/** Keeps every photo file while a draft is open, whatever a sync or another tab deletes. */
export default function useFilesHeld() {
  useEffect(() => {
    const holding = holdFiles(database);
    return () => void holding.then((release) => release());
  }, []);
}
