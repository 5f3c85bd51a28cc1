import { View, useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { TEXTS, describeSettings } from '../../core/recipe/model';
import { colors, space } from '../theme';
import FittedText from './FittedText';
import { Column, Row, Wrap } from './Layout.styles';
import RecipePicture from './RecipePicture';
import { Name, Print, Rule, SoftPrint, WINDOW_RATIO, Window, paper } from './ShareCard.styles';

// Past this length the QR's squares would be too fine to survive a messenger, so it takes the card's whole width.
const LONG_CODE = 260;
const SMALL_QR = 124;

const ADVICE = TEXTS.filter(({ id }) => id.endsWith('Advice'));

// The browser's snapshot stretches a picture to its box, so the box gets the photo's shape and the window crops it.
function coveringBox(photo) {
  const ratio = photo?.height ? photo.width / photo.height / WINDOW_RATIO : 1;
  return { flexShrink: 0, width: `${100 * Math.max(1, ratio)}%`, height: `${100 * Math.max(1, 1 / ratio)}%` };
}

const creditOf = ({ illustration, credit } = {}) =>
  [
    illustration && 'Illustration, not shot with this recipe',
    credit && `Photo: ${credit.photographer}, ${credit.licence}`,
  ]
    .filter(Boolean)
    .join(' · ');

/** The picture that is shared: an instant print with the settings in words, the code and its QR. */
export default function ShareCard({ recipe, photo, code, ref }) {
  const innerWidth = Math.min(paper.maxWidth, useWindowDimensions().width - 2 * space.lg) - 2 * paper.padding;
  const isLong = code.length > LONG_CODE;
  const credit = creditOf(photo);
  const advice = ADVICE.filter(({ id }) => recipe[id]).map(({ id, label }) => ({ id, label, text: recipe[id] }));
  return (
    <View ref={ref} testID="share-card" collapsable={false} style={paper}>
      <Column gap={space.xs}>
        <Window>
          <View style={coveringBox(photo)}>
            <RecipePicture full baseSim={recipe.baseSim} photo={photo} />
          </View>
        </Window>
        {credit ? <SoftPrint fontSize={9}>{credit}</SoftPrint> : null}
      </Column>
      <Column gap={0}>
        <FittedText type={Name} text={recipe.name} width={innerWidth} largest={22} smallest={9} lines={3} />
        {recipe.maker ? <SoftPrint fontSize={13}>{`By ${recipe.maker}`}</SoftPrint> : null}
      </Column>
      <Wrap columnGap={0} rowGap={space.xs} alignItems="flex-start">
        {[...describeSettings(recipe), ...advice].map(({ id, label, text }) => (
          <Column key={id} gap={0} width="33.3%" paddingRight={space.xs}>
            <SoftPrint fontSize={9}>{label}</SoftPrint>
            <Print fontSize={12}>{text}</Print>
          </Column>
        ))}
      </Wrap>
      <Rule />
      <Row flexDirection={isLong ? 'column' : 'row'} gap={space.lg}>
        <View role="img" aria-label="QR of the code">
          <QRCode
            value={code}
            size={isLong ? innerWidth : SMALL_QR}
            color={colors.ground}
            backgroundColor={colors.paper}
          />
        </View>
        <Column flexShrink={1} gap={space.xs}>
          <SoftPrint>Scan or paste in Camera Film Recipe</SoftPrint>
          <Print fontSize={10}>{code.match(/.{1,4}/g).join(' ')}</Print>
        </Column>
      </Row>
    </View>
  );
}
