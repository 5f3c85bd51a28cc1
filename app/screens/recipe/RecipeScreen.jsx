import { Button, IconButton, RecipeUnavailable, Screen, attempt } from '../../components';
import useRecipe from '../../hooks/useRecipe';
import { copyAmong, keepInMine, setFavourite, useRecipes } from '../../stores/recipes';
import Credit from './Credit';
import PhotoCarousel from './PhotoCarousel';
import RecipeActions from './RecipeActions';
import SaveToMine from './SaveToMine';
import SettingsPanel from './SettingsPanel';

export default function RecipeScreen({ navigation, route }) {
  const { id } = route.params;
  const { recipe, photos, isMine, status, retry } = useRecipe(id);
  const copy = useRecipes(({ list }) => (isMine ? recipe : recipe && copyAmong(list, recipe)));
  if (!recipe) {
    return (
      <Screen title="Recipe">
        <RecipeUnavailable status={status} retry={retry} />
      </Screen>
    );
  }

  const favourite = Boolean(copy?.favourite);
  const toggleFavourite = () => attempt(async () => setFavourite((await keepInMine(recipe)).id, !favourite));
  const actions = (
    <>
      <IconButton
        role="checkbox"
        aria-checked={favourite}
        label="Favourite"
        icon={favourite ? 'heart' : 'heart-outline'}
        active={favourite}
        onPress={toggleFavourite}
      />
      <IconButton label="Share" icon="share-outline" onPress={() => navigation.navigate('Share', { id })} />
      {isMine && (
        <IconButton label="Edit" icon="create-outline" onPress={() => navigation.navigate('RecipeEditor', { id })} />
      )}
    </>
  );
  const footer = (
    <Button
      kind="primary"
      icon="bluetooth-outline"
      label="Send to slot…"
      onPress={() => navigation.navigate('Send', { id })}
    />
  );
  return (
    <Screen heading={false} actions={actions} footer={footer}>
      <PhotoCarousel recipe={recipe} photos={photos} />
      <Credit recipe={recipe} />
      {!isMine && <SaveToMine recipe={recipe} copy={copy} />}
      <SettingsPanel recipe={recipe} />
      <RecipeActions recipe={recipe} isMine={isMine} />
    </Screen>
  );
}
