import { Caption, Grow, Icon, LAYOUTS, Row, attempt } from '../../components';
import { setLibraryLayout } from '../../stores/shelves';
import { colors } from '../../theme';
import { LayoutChoice } from './Library.styles';

function describeCount({ recipes, partialCount, hasMore }) {
  const wholeCount = recipes.length - partialCount;
  const [whole, partial] = [wholeCount, partialCount].map((count) => count.toLocaleString('en'));
  if (partialCount > 0) return wholeCount > 0 ? `${whole} + ${partial} similar` : `${partial} similar`;
  return hasMore ? `${whole}+ recipes` : `${whole} ${wholeCount === 1 ? 'recipe' : 'recipes'}`;
}

/** How many recipes were `found`, and the choice of layout. Children follow it. */
export default function ShelfHeader({ found, layout, children }) {
  if (found.recipes.length === 0) return null;
  return (
    <Row gap={0} paddingLeft={LAYOUTS[layout].gap / 2}>
      <Grow>
        <Caption testID="recipe-count" figures aria-live="polite">
          {describeCount(found)}
        </Caption>
      </Grow>
      <Row role="radiogroup" aria-label="Layout" gap={0}>
        {Object.entries(LAYOUTS).map(([id, { label, icon }]) => (
          <LayoutChoice
            key={id}
            role="radio"
            aria-label={label}
            aria-checked={id === layout}
            onPress={() => attempt(() => setLibraryLayout(id))}
          >
            <Icon name={icon} size={19} color={id === layout ? colors.accent : colors.caption} />
          </LayoutChoice>
        ))}
      </Row>
      {children}
    </Row>
  );
}
