import { Button, EmptyState } from '../../components';
import { NO_FILTER } from './filter';

export default function NoMatches({ onFilter }) {
  return (
    <EmptyState icon="search-outline" title="No recipe matches" text="Try other words or fewer filters.">
      <Button label="Clear filters" onPress={() => onFilter(NO_FILTER)} />
    </EmptyState>
  );
}
