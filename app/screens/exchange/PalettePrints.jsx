import { Column, InstantPrint, Wrap } from '../../components';
import useCoverOf from '../../hooks/useCoverOf';
import { space } from '../../theme';

/** A palette's seven positions; `slots` holds recipes, with null for an empty one. */
export default function PalettePrints({ slots }) {
  const coverOf = useCoverOf();
  return (
    <Wrap columnGap={0} rowGap={space.xs} alignItems="flex-start">
      {slots.map((recipe, index) => (
        <Column key={index} testID={`position-${index + 1}`} width="25%">
          <InstantPrint
            label={`C${index + 1}`}
            name={recipe?.name ?? 'Empty'}
            baseSim={recipe?.baseSim}
            photo={coverOf(recipe)}
          />
        </Column>
      ))}
    </Wrap>
  );
}
