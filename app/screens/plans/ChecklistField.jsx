import { useState } from 'react';
import { PLAN_LIMITS } from '../../../core/light';
import { Caption, Grow, IconButton, Pill, Row, Section, Wrap } from '../../components';
import Input from '../../components/Input';
import { space } from '../../theme';

export default function ChecklistField({ checklist: { mark, title, noun, add }, items, onChange }) {
  const [addedIndex, setAddedIndex] = useState(null);
  const isFull = items.length >= PLAN_LIMITS.items;
  const revise = (index, change) => onChange(items.map((item, at) => (at === index ? { ...item, ...change } : item)));
  function append() {
    if (isFull) return;
    setAddedIndex(items.length);
    onChange([...items, { text: '', [mark]: false }]);
  }
  return (
    <Section title={title} gap={space.sm}>
      {items.map((item, index) => (
        <Row key={index} gap={0}>
          <IconButton
            role="checkbox"
            aria-checked={item[mark]}
            label={`${noun} ${index + 1} ${mark}`}
            icon={item[mark] ? 'checkbox' : 'square-outline'}
            active={item[mark]}
            onPress={() => revise(index, { [mark]: !item[mark] })}
          />
          <Grow>
            <Input
              label={`${noun} ${index + 1}`}
              value={item.text}
              maxLength={PLAN_LIMITS.itemText}
              autoFocus={index === addedIndex}
              enterKeyHint="next"
              onChangeText={(text) => revise(index, { text })}
              onSubmitEditing={() => item.text.trim() && index === items.length - 1 && append()}
            />
          </Grow>
          <IconButton
            label={`Remove ${noun.toLowerCase()} ${index + 1}`}
            icon="close-outline"
            onPress={() => onChange(items.filter((_, at) => at !== index))}
          />
        </Row>
      ))}
      <Wrap>
        <Pill role="button" icon="add" label={add} disabled={isFull} onPress={append} />
        {isFull && <Caption>{`A list holds ${PLAN_LIMITS.items} lines.`}</Caption>}
      </Wrap>
    </Section>
  );
}
