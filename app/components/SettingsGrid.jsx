import { View } from '@tamagui/core';
import { FIELD, describeSettings } from '../../core/recipe/model';
import { colors, space } from '../theme';
import Icon from './Icon';
import { Row, Wrap } from './Layout.styles';
import { Flag, PlainCell, PressableCell } from './SettingsGrid.styles';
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

function Setting({ id, label, text, note, tone, isFlagged, onPress }) {
  const Cell = onPress ? PressableCell : PlainCell;
  return (
    <Cell testID={`setting-${id}`} onPress={onPress}>
      {isFlagged && <Flag />}
      <Caption fontSize={12} letterSpacing={-0.1}>
        {label}
      </Caption>
      <Row gap={6} alignItems="flex-start">
        <View paddingTop={2}>
          <Icon name={ICONS[id]} size={16} color={tone === 'quiet' ? colors.outline : colors.accent} />
        </View>
        <Body tone={tone}>{text}</Body>
      </Row>
      {note ? <Caption fontSize={12}>{note}</Caption> : null}
    </Cell>
  );
}

/**
 * Every setting that applies, in the camera's menu order. `missing` greys fields out, each with its reason.
 * `marks` gives a field another `{ text, note, tone, isFlagged }`. With `onPressSetting(id)`, each is a button.
 */
export default function SettingsGrid({ recipe, missing = {}, marks = {}, onPressSetting, ...rest }) {
  return (
    <Wrap alignItems="flex-start" columnGap={0} rowGap={space.sm} {...rest}>
      {[...describeSettings(recipe), ...adviceOf(recipe)].map((setting) => (
        <Setting
          key={setting.id}
          {...setting}
          {...(missing[setting.id] && { note: missing[setting.id], tone: 'quiet' })}
          {...marks[setting.id]}
          onPress={onPressSetting && (() => onPressSetting(setting.id))}
        />
      ))}
    </Wrap>
  );
}
