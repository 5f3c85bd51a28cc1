import { NOT_NARROWED } from '../../core/recipe/model';
import Button from './Button';
import EmptyState from './EmptyState';

export default function NoMatches({ onFilter }) {
  return (
    <EmptyState icon="search-outline" title="No recipe matches" text="Try other words or fewer filters.">
      <Button label="Clear filters" onPress={() => onFilter(NOT_NARROWED)} />
    </EmptyState>
  );
}
