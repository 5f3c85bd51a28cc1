import Button from './Button';
import { Wrap } from './Layout.styles';
import Pill from './Pill';
import Sheet from './Sheet';
import { Body } from './Type.styles';

export default function FilterSheet({ title, options, chosen, onChange, onClose }) {
  const toggle = (value) =>
    onChange(chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]);
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length === 0 && <Body tone="quiet">No recipe here has any yet.</Body>}
      <Wrap rowGap={0}>
        {options.map(({ value, label }) => (
          <Pill key={value} label={label} on={chosen.includes(value)} onPress={() => toggle(value)} />
        ))}
      </Wrap>
      <Button kind="primary" label="Show recipes" onPress={onClose} />
      {chosen.length > 0 && <Button kind="plain" label="Clear" onPress={() => onChange([])} />}
    </Sheet>
  );
}
