import { useState } from 'react';
import Button from './Button';
import Notice from './Notice';

const FIRST_SHOWN = 3;

/** A banner of what could not be read, each `{ name?, message }`. Those with one cause share a line. */
export default function Problems({ tone = 'warning', title, problems, children }) {
  const [showsAll, setShowsAll] = useState(false);
  const namesByMessage = new Map(problems.map(({ message }) => [message, []]));
  for (const { name, message } of showsAll ? problems : problems.slice(0, FIRST_SHOWN))
    namesByMessage.get(message).push(name);
  const lines = [...namesByMessage]
    .filter(([, names]) => names.length > 0)
    .map(([message, names]) => [names.filter(Boolean).join(', '), message].filter(Boolean).join(': '));
  const hidden = showsAll ? 0 : problems.length - FIRST_SHOWN;
  return (
    <Notice tone={tone} title={title} text={lines.join('\n')}>
      {hidden > 0 ? <Button label={`Show ${hidden} more`} onPress={() => setShowsAll(true)} /> : children}
    </Notice>
  );
}
