import { Caption, Row, Strong } from '../../components';
import { GroupTab } from './Import.styles';

const LABELS = { ready: 'Ready', toCheck: 'To check', inMine: 'Already in Mine' };

export default function GroupTabs({ groups, shown, onShow }) {
  return (
    <Row role="tablist" aria-label="Recipes found" alignItems="stretch">
      {Object.entries(LABELS).map(([group, label]) => {
        const count = groups[group].length.toLocaleString('en');
        const isEmpty = groups[group].length === 0;
        return (
          <GroupTab
            key={group}
            role="tab"
            aria-selected={group === shown}
            on={group === shown}
            disabled={isEmpty}
            onPress={() => onShow(group)}
          >
            <Strong figures fontSize={20} tone={group === 'toCheck' && !isEmpty ? 'accent' : undefined}>
              {count}
            </Strong>
            <Caption>{label}</Caption>
          </GroupTab>
        );
      })}
    </Row>
  );
}
