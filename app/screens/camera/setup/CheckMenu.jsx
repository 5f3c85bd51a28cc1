import { useState } from 'react';
import { bodyOf, simulationsOf } from '../../../../core/camera';
import { FIELD, SETTINGS, formatValue } from '../../../../core/recipe';
import { Body, Button, ChoicePills, Column, Heading, Notice, NumberField, Screen, Section } from '../../../components';
import DemoMenu from './DemoMenu';

const NOT_IN_MENU = { value: null, label: 'Not in the menu' };

/** Every value that the menu could show, so that the list gives nothing away. */
function choicesOf({ id, kind, options, min, max, step }, body) {
  if (id === 'baseSim') return options.filter(({ value }) => simulationsOf(body).includes(value));
  if (kind === 'choice') return options;
  const stride = body.halfSteps ? step : 1;
  return Array.from({ length: (max - min) / stride + 1 }, (_, index) => min + index * stride).map((value) => ({
    value,
    label: formatValue(id, value),
  }));
}

function Question({ field, body, mayLack, value, onChange }) {
  const { id, label, min, max, step } = field;
  if (id === 'wbKelvin')
    return <NumberField {...{ label, min, max, step, onChange }} value={value ?? FIELD[id].default} />;
  const options = [...choicesOf(field, body), ...(mayLack ? [NOT_IN_MENU] : [])];
  return (
    <Section title={label} gap={0}>
      <ChoicePills {...{ label, options, value, onChange }} />
    </Section>
  );
}

/** The owner picks what the camera's menu shows. A yes-or-no question would be answered without looking. */
export default function CheckMenu({ prompt, camera, frame }) {
  const { slot, fieldIds, purpose, isRepeat, name, answer } = prompt;
  const [shown, setShown] = useState({});
  const fields = SETTINGS.filter(({ id }) => fieldIds.includes(id));
  const left = fields.filter(({ id }) => !(id in shown)).length;
  const isTrial = purpose === 'trial';
  const footer = (
    <Button
      kind="primary"
      label={left > 0 ? `${left} left to pick` : 'That is what it shows'}
      disabled={left > 0}
      onPress={() => answer(shown)}
    />
  );
  return (
    <Screen {...frame} footer={footer}>
      <Column gap={4}>
        <Heading fontSize={22} aria-live="polite">{`What does C${slot} show?`}</Heading>
        <Body tone="quiet">
          {isTrial
            ? `The app has sent a test recipe, “${name}”. Switch the camera off and on, open C${slot} in its menu, and change nothing.`
            : `Open C${slot} in the camera’s menu, and change nothing.`}
        </Body>
      </Column>
      {isRepeat && <Notice tone="warning" title="Look once more" text="These did not match what was sent." />}
      {camera.demo && <DemoMenu {...{ camera, slot }} />}
      {fields.map((field) => (
        <Question
          key={field.id}
          {...{ field, body: bodyOf(camera), mayLack: !isTrial }}
          value={shown[field.id]}
          onChange={(value) => setShown((old) => ({ ...old, [field.id]: value }))}
        />
      ))}
    </Screen>
  );
}
