import RecipePage from './RecipePage';

export default function RecipeScreen({ navigation, route }) {
  return (
    <RecipePage
      id={route.params.id}
      onOpen={(id) => navigation.push('Recipe', { id })}
      onClose={() => navigation.goBack()}
    />
  );
}
