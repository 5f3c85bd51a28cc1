import { FIELD } from '../../../../core/recipe';
import { Body, Button, Sheet } from '../../../components';
import FieldQuestion from './FieldQuestion';
import LineQuestion from './LineQuestion';
import SourceText from './SourceText';

const TITLES = { line: 'Unread line', cut: 'Is this one recipe?' };

function CutQuestion({ draft, review }) {
  return (
    <>
      <Body fontSize={14} tone="accent">
        The source holds several recipes, and nothing marks where this one starts and ends. If a setting here belongs to
        another, close this and change it.
      </Body>
      <SourceText source={draft.result.source} evidence={review.evidence} isWhole />
      <Button
        kind="primary"
        label="Looks right"
        onPress={() => review.answer({ ...review.answers, isCutConfirmed: true })}
      />
    </>
  );
}

/** The question that is `asked`. One sheet stays up from each to the next. */
export default function QuestionSheet({ draft, review }) {
  const { kind, id, line } = review.asked;
  const props = { draft, review };
  return (
    <Sheet title={TITLES[kind] ?? FIELD[id].label} onClose={() => review.ask(null)}>
      {kind === 'field' && <FieldQuestion key={id} id={id} {...props} />}
      {kind === 'line' && <LineQuestion key={line.key} line={line} {...props} />}
      {kind === 'cut' && <CutQuestion {...props} />}
    </Sheet>
  );
}
