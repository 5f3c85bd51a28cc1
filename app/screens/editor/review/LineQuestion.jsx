import { useState } from 'react';
import { hasWords, tryLineAs, withLineAnswer } from '../../../../core/import';
import { SETTINGS, applies, formatValue } from '../../../../core/recipe';
import { Body, Button, Caption, Pill, Wrap } from '../../../components';
import Excerpt from './Excerpt';

/** Each setting that the line could be, with the value that it would give. Those that it gives one come first. */
function optionsOf(line, { form, stated }) {
  const options = SETTINGS.filter(({ id }) => applies(id, form)).map(({ id, label, optional }) => {
    // What was made of a picture's line is no ground for suggesting a value.
    const value = line.frame ? undefined : tryLineAs(line, id).values[id];
    const isRead = value !== undefined;
    const rank = (isRead ? 0 : 2) + (optional ? 1 : 0);
    return { id, rank, isMissing: !(id in stated), label: isRead ? `${label} ${formatValue(id, value)}` : label };
  });
  return options.sort((a, b) => a.rank - b.rank);
}

/** A line that was not understood: the user names its setting, or says that it is none. */
export default function LineQuestion({ line, draft, review }) {
  const options = optionsOf(line, review);
  const missing = options.filter(({ isMissing }) => isMissing);
  const [showsAll, setShowsAll] = useState(missing.length === 0);
  const give = (field) => review.answer(withLineAnswer(review.answers, line, field), { preferred: field });
  return (
    <>
      <Excerpt
        found={line}
        pages={draft.pages}
        review={review}
        label="The part of the picture that was not understood"
      />
      <Body>Which setting is this?</Body>
      <Wrap rowGap={0}>
        {(showsAll ? options : missing).map(({ id, label }) => (
          <Pill key={id} role="button" label={label} onPress={() => give(id)} />
        ))}
        {!showsAll && <Button kind="plain" label="Another…" onPress={() => setShowsAll(true)} />}
      </Wrap>
      <Button label="Not a setting" onPress={() => give(null)} />
      {hasWords(line) && <Caption textAlign="center">It is then kept in the notes.</Caption>}
    </>
  );
}
