import { View } from '@tamagui/core';
import { Body, InstantPrint, Notice, Wrap } from '../../components';
import useCoverOf from '../../hooks/useCoverOf';

export default function LookPrints({ looks: { palette, slots, lost } }) {
  const coverOf = useCoverOf();
  return (
    <>
      {lost && <Notice tone="warning" text={lost} />}
      {palette && <Body>{palette.name}</Body>}
      {slots.some(Boolean) && (
        <Wrap gap={0} alignItems="flex-start">
          {slots.map(
            (recipe, index) =>
              recipe && (
                <View key={index} width="25%">
                  <InstantPrint
                    label={`C${index + 1}`}
                    name={recipe.name}
                    baseSim={recipe.baseSim}
                    photo={coverOf(recipe)}
                  />
                </View>
              ),
          )}
        </Wrap>
      )}
    </>
  );
}
