import { describeTuning, originalOf } from '../../../core/recipe';
import { Body, Caption, Grow, Icon, Row } from '../../components';
import { useCachedRecipes } from '../../stores/discover';
import { colors } from '../../theme';

/** Says that a copy of a library recipe was changed, so that its maker is not credited with the changes. */
export default function TunedFrom({ recipe }) {
  // Early copies have no `original`; Discover may still have theirs.
  const listed = useCachedRecipes().find(({ id }) => id === recipe.libraryId);
  const original = recipe.original ?? (listed && originalOf(listed));
  const changes = describeTuning(recipe, original);
  if (changes.length === 0) return null;
  return (
    <Row testID="tuned-from" alignItems="flex-start" gap={12}>
      <Icon name="git-branch-outline" color={colors.caption} />
      <Grow>
        <Body>{`Tuned from “${original.name}”`}</Body>
        <Caption figures>{changes.join('\n')}</Caption>
      </Grow>
    </Row>
  );
}
