import { FIELD, describeSettings } from '../../core/recipe';
import { colors, space } from '../theme';
import Icon from './Icon';
import { Grow, Row, Wrap } from './Layout.styles';
import { Body, Caption } from './Type.styles';

const ICONS = {
  baseSim: 'film-outline',
  monoWC: 'flame-outline',
  monoMG: 'leaf-outline',
  grainStrength: 'apps-outline',
  grainSize: 'resize-outline',
  colorChromeEffect: 'color-filter-outline',
  colorChromeBlue: 'water-outline',
  wbMode: 'partly-sunny-outline',
  wbKelvin: 'thermometer-outline',
  wbShiftR: 'swap-horizontal-outline',
  wbShiftB: 'swap-vertical-outline',
  dynamicRange: 'contrast-outline',
  dRangePriority: 'layers-outline',
  highlight: 'sunny-outline',
  shadow: 'moon-outline',
  color: 'color-palette-outline',
  sharpness: 'triangle-outline',
  highIsoNR: 'pulse-outline',
  clarity: 'diamond-outline',
  isoAdvice: 'speedometer-outline',
  exposureAdvice: 'aperture-outline',
};

const adviceOf = (recipe) =>
  ['isoAdvice', 'exposureAdvice']
    .filter((id) => recipe[id])
    .map((id) => ({ id, label: `${FIELD[id].label}, set by hand`, text: recipe[id] }));

/** Every setting that applies, in the camera's menu order. `missing` greys fields out, each with its reason. */
export default function SettingsGrid({ recipe, missing = {} }) {
  return (
    <Wrap alignItems="flex-start" columnGap={0} rowGap={space.md}>
      {[...describeSettings(recipe), ...adviceOf(recipe)].map(({ id, label, text }) => (
        <Row key={id} testID={`setting-${id}`} width="50%" paddingRight={space.sm}>
          <Icon name={ICONS[id]} size={18} color={missing[id] ? colors.outline : colors.accent} />
          <Grow>
            <Caption fontSize={12}>{label}</Caption>
            <Body figures tone={missing[id] ? 'quiet' : undefined}>
              {text}
            </Body>
            {missing[id] && <Caption fontSize={12}>{missing[id]}</Caption>}
          </Grow>
        </Row>
      ))}
    </Wrap>
  );
}
