import { useState } from 'react';
import { Body, Caption } from '../../../components';
import { colors } from '../../../theme';
import { Paper } from './Review.styles';

const LINES_AT_FIRST = 6;
// A page's comments may follow its recipe without end.
const LONGEST_SHOWN = 20_000;

/** The text that a recipe was read from, opened at its settings. Lines that hold one of the `marked` texts stand out. */
export default function SourceText({ source, evidence, marked = [], isWhole = false }) {
  const [isOpen, setIsOpen] = useState(isWhole);
  const lines = source.split('\n').flatMap((line) => line.replace(/\s+/g, ' ').trim() || []);
  const holdsAny = (texts) => (line) => texts.some((text) => text && line.includes(text.replace(/\s+/g, ' ')));
  const firstSetting = lines.findIndex(holdsAny([...marked, ...Object.values(evidence).map(({ text }) => text)]));
  const start = Math.max(0, Math.min(firstSetting - 1, lines.length - LINES_AT_FIRST));
  const hasMore = !isWhole && lines.length > LINES_AT_FIRST;
  const shown = isOpen
    ? lines.join('\n').slice(0, LONGEST_SHOWN).split('\n')
    : lines.slice(start, start + LINES_AT_FIRST);
  return (
    <Paper testID="source-text" aria-expanded={isOpen} onPress={() => setIsOpen(isWhole || !isOpen)}>
      <Body fontSize={14} color={colors.ink} numberOfLines={isOpen ? undefined : LINES_AT_FIRST + 1}>
        {shown.map((line, at) => (
          <Body
            key={at}
            fontSize={14}
            color={colors.ink}
            backgroundColor={holdsAny(marked)(line) ? colors.accent : undefined}
          >
            {at < shown.length - 1 ? `${line}\n` : line}
          </Body>
        ))}
      </Body>
      {hasMore && <Caption color={colors.inkSoft}>{isOpen ? 'Show less' : `Show all ${lines.length} lines`}</Caption>}
    </Paper>
  );
}
