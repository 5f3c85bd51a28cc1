import { useState } from 'react';
import { NOT_NARROWED, SIMULATIONS, SORTS } from '../../core/recipe/model';
import Button from './Button';
import CheckRow from './CheckRow';
import { Row, Wrap } from './Layout.styles';
import Pill from './Pill';
import Section from './Section';
import Segments from './Segments';
import Sheet from './Sheet';

function Choices({ title, options, chosen, onChange }) {
  if (options.length === 0) return null;
  const toggle = (value) =>
    onChange(chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]);
  return (
    <Section title={title} gap={4}>
      <Wrap rowGap={0}>
        {options.map(({ value, label }) => (
          <Pill key={value} label={label} on={chosen.includes(value)} onPress={() => toggle(value)} />
        ))}
      </Wrap>
    </Section>
  );
}

/** The order, and the filters that have no chip of their own. The props are FilterBar's. */
export default function FilterSheet({ filter, onFilter, getTags, hasCamera, onClose }) {
  const [tags] = useState(() =>
    [...new Set([...filter.tags, ...getTags()])].map((tag) => ({ value: tag, label: tag })),
  );
  const footer = (
    <Row>
      <Button label="Clear" onPress={() => onFilter({ ...NOT_NARROWED, query: filter.query })} />
      <Button flex={1} kind="primary" label="Show recipes" onPress={onClose} />
    </Row>
  );
  return (
    <Sheet title="Sort and filter" footer={footer} onClose={onClose}>
      <Segments label="Order" options={SORTS} value={filter.sort} onChange={(sort) => onFilter({ sort })} />
      {hasCamera && (
        <CheckRow
          label="Works on my camera"
          checked={filter.onMyCamera}
          onChange={(onMyCamera) => onFilter({ onMyCamera })}
        />
      )}
      <Choices
        title="Simulation"
        options={SIMULATIONS}
        chosen={filter.baseSims}
        onChange={(baseSims) => onFilter({ baseSims })}
      />
      <Choices title="Tags" options={tags} chosen={filter.tags} onChange={(chosen) => onFilter({ tags: chosen })} />
    </Sheet>
  );
}
