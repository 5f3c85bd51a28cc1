import { useState } from 'react';
import useReading from '../../hooks/useReading';
import { keepLink } from '../../stores/inbox';

/** The pasted text of one scan. What was read goes to `onFound`, or with `onText` the text itself goes there. */
export default function useTextScan({ onFound, onText }) {
  const { progress, read, cancel } = useReading();
  const [text, setText] = useState('');
  const [alreadyRead, setAlreadyRead] = useState('');
  const [error, setError] = useState(null);
  const isEmpty = text.trim() === '';

  function edit(next) {
    setText(next);
    setError(null);
  }

  async function readText() {
    if (onText) return onText(text);
    const outcome = await read({ text });
    if (!outcome) return;
    if (outcome.findings.length > 0) {
      setAlreadyRead(text);
      onFound(outcome);
    } else if (outcome.problems.length > 0) setError(outcome.problems[0].message);
    else {
      keepLink(outcome.link);
      edit('');
    }
  }

  return {
    text,
    isEmpty,
    isUnread: !isEmpty && text !== alreadyRead,
    error,
    progress,
    edit,
    cancel,
    refuse: setError,
    read: () => readText().catch(({ message }) => setError(message)),
  };
}
