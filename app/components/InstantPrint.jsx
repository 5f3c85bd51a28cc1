import { colors } from '../theme';
import Icon from './Icon';
import { Edge, Paper, Window } from './InstantPrint.styles';
import RecipePicture from './RecipePicture';
import { Body, Strong } from './Type.styles';

/** A slot or palette tile, as wide as its parent. Without `baseSim` it shows `emptyIcon`. Children lie over its picture. */
export default function InstantPrint({
  label,
  name,
  baseSim,
  photo,
  chosen = false,
  emptyIcon = 'ellipsis-horizontal',
  children,
}) {
  return (
    <Edge chosen={chosen}>
      <Paper>
        <Window>
          {baseSim ? (
            <RecipePicture baseSim={baseSim} photo={photo} />
          ) : (
            <Icon name={emptyIcon} color={colors.caption} />
          )}
          {children}
        </Window>
        <Strong fontSize={12} lineHeight={1.1} color={colors.ink} textAlign="center">
          {label}
        </Strong>
        <Body
          fontSize={11}
          lineHeight={1.2}
          minHeight={27}
          marginHorizontal={-3}
          maxWidth="120%"
          letterSpacing={-0.2}
          color={colors.inkSoft}
          textAlign="center"
          numberOfLines={2}
        >
          {name}
        </Body>
      </Paper>
    </Edge>
  );
}
