import { Strong } from '../../components';
import { Tab, Tabs } from './Library.styles';

const SHELVES = { discover: 'Discover', mine: 'Mine' };

export default function ShelfTabs({ shelf, onChange }) {
  return (
    <Tabs role="tablist" aria-label="Library">
      {Object.entries(SHELVES).map(([id, label]) => (
        <Tab key={id} role="tab" aria-selected={id === shelf} on={id === shelf} onPress={() => onChange(id)}>
          <Strong fontSize={14} maxFontSizeMultiplier={1.15} tone={id === shelf ? 'accent' : 'quiet'}>
            {label}
          </Strong>
        </Tab>
      ))}
    </Tabs>
  );
}
