import { Body, Caption, Column, Grow, Icon, IconButton, Row, Tap } from '../../../components';
import { TARGET, colors, space } from '../../../theme';
import Picture from './Picture';

/** One recipe's place in the grid: waiting, rendered, or skipped with its reason. */
export default function BracketTile({ result: { recipe, file, notes = [], problem }, chosen, onChoose, onZoom }) {
  return (
    <Column gap={0} padding={space.xs} paddingBottom={space.md}>
      <Tap role="checkbox" aria-label={recipe.name} aria-checked={chosen} disabled={!file} onPress={onChoose}>
        <Picture uri={file?.uri} chosen={chosen}>
          <Icon name={problem ? 'ban-outline' : 'hourglass-outline'} color={colors.caption} />
        </Picture>
      </Tap>
      <Row gap={space.xs} minHeight={TARGET}>
        {chosen && <Icon name="checkmark-circle" size={18} color={colors.accent} />}
        <Grow>
          <Body numberOfLines={2} fontSize={14}>
            {recipe.name}
          </Body>
        </Grow>
        {file && <IconButton label={`Zoom into ${recipe.name}`} icon="expand-outline" onPress={onZoom} />}
      </Row>
      {problem || notes.length > 0 ? <Caption>{problem ?? notes.join(' ')}</Caption> : null}
    </Column>
  );
}
