import { colors } from '../theme';
import FittedText from './FittedText';
import Icon from './Icon';
import { Edge, Name, Paper, Window } from './InstantPrint.styles';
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
        <Name>
          <FittedText
            type={Body}
            text={name ?? ''}
            largest={11}
            smallest={9}
            lines={2}
            lineHeight={1.2}
            color={colors.inkSoft}
            textAlign="center"
          />
        </Name>
      </Paper>
    </Edge>
  );
}
