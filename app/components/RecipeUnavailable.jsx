import Button from './Button';
import EmptyState from './EmptyState';

/** What a screen shows while `useRecipe` has no recipe. */
export default function RecipeUnavailable({ status, retry }) {
  if (status === 'loading') return <EmptyState busy title="Loading the recipe" />;
  if (status === 'missing')
    return (
      <EmptyState icon="film-outline" title="This recipe is gone" text="It was deleted, or removed from the library." />
    );
  return (
    <EmptyState icon="cloud-offline-outline" title="The recipe could not be loaded" text="Check your connection.">
      <Button label="Try again" onPress={retry} />
    </EmptyState>
  );
}
