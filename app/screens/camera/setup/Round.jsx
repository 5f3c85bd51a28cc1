import { useState } from 'react';
import { FIELD, formatValue } from '../../../../core/recipe';
import { Body, Button, Caption, Column, Grow, Heading, Icon, Notice, Screen, Strong, Tap } from '../../../components';
import { colors } from '../../../theme';
import { Display, MenuLine } from '../Camera.styles';
import DemoMenu from './DemoMenu';

const labelOf = (id) => (id === 'name' ? 'Slot name' : FIELD[id].label);

function describeSlip({ slot, slip }) {
  if (slip.kind === 'values')
    return {
      title: `Check ${slip.fields.map(labelOf).join(', ')}`,
      text: `C${slot} does not seem to hold what is shown here.`,
    };
  if (slip.kind === 'otherSlot')
    return {
      title: `C${slip.slot} changed, not C${slot}`,
      text: `Set these in C${slot}. What C${slip.slot} held is in Backups.`,
    };
  return { title: `C${slot} has not changed`, text: 'Set these again, and save the slot as you leave its menu.' };
}

/** A line can be ticked off, to keep one's place between the phone and the camera. */
function ValueLine({ id, value, isSlip }) {
  const [isDone, setIsDone] = useState(false);
  return (
    <Tap role="checkbox" aria-checked={isDone} onPress={() => setIsDone(!isDone)}>
      <MenuLine minHeight={44} chosen={isSlip}>
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          size={20}
          color={isDone ? colors.success : colors.caption}
        />
        <Grow>
          <Body tone={isDone ? 'quiet' : undefined}>{labelOf(id)}</Body>
        </Grow>
        <Strong figures tone={isDone ? 'quiet' : 'accent'} textAlign="right">
          {formatValue(id, value)}
        </Strong>
      </MenuLine>
    </Tap>
  );
}

/** One screen of values to set, in the camera's menu order. */
export default function Round({ prompt, camera, frame }) {
  const { slot, values, round, roundCount, slip, answer } = prompt;
  const footer = <Button kind="primary" label={`I have saved C${slot}`} onPress={() => answer()} />;
  return (
    <Screen {...frame} footer={footer}>
      <Column gap={4}>
        <Caption>{`Round ${round} of ${roundCount}`}</Caption>
        <Heading fontSize={22} aria-live="polite">{`Set these in C${slot}`}</Heading>
        <Body tone="quiet">
          In the camera’s EDIT/SAVE CUSTOM SETTING menu. Leave the rest, save, and close the menu.
        </Body>
      </Column>
      {slip && <Notice tone="warning" {...describeSlip(prompt)} />}
      {camera.demo && <DemoMenu {...{ camera, slot, values }} />}
      <Display role="group" aria-label="Values to set">
        {Object.entries(values).map(([id, value]) => (
          <ValueLine key={id} {...{ id, value }} isSlip={Boolean(slip?.fields?.includes(id))} />
        ))}
      </Display>
    </Screen>
  );
}
