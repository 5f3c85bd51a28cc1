import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Button, IconButton, RecipeUnavailable, Row, Screen, attempt } from '../../components';
import useOnCamera from '../../hooks/useOnCamera';
import useRecipe from '../../hooks/useRecipe';
import { copyAmong, keepInMine, setFavourite, useRecipes } from '../../stores/recipes';
import { UpdateSlotButtons } from '../camera';
import ClosestRecipes from './ClosestRecipes';
import Credit from './Credit';
import Notes from './Notes';
import PhotoCarousel from './PhotoCarousel';
import RecipeActions from './RecipeActions';
import RecipeMenu from './RecipeMenu';
import SaveToMine from './SaveToMine';
import SettingsPanel from './SettingsPanel';
import TunedFrom from './TunedFrom';

/** A recipe, as a screen or as the `pane` beside the library. `onOpen(id)` shows another one in the same way. */
export default function RecipePage({ id, pane = false, onOpen, onClose }) {
  const navigation = useNavigation();
  const { recipe, photos, isMine, status, retry } = useRecipe(id);
  const copy = useRecipes(({ list }) => (isMine ? recipe : recipe && copyAmong(list, recipe)));
  const findSlots = useOnCamera();
  const scroller = useRef(null);
  const closeButton = pane && (
    <Row marginLeft={-12}>
      <IconButton label="Close recipe" icon="close-outline" onPress={onClose} />
    </Row>
  );
  if (!recipe) {
    return (
      <Screen title="Recipe" pane={pane} heading={closeButton || undefined}>
        <RecipeUnavailable status={status} retry={retry} />
      </Screen>
    );
  }

  const favourite = Boolean(copy?.favourite);
  const toggleFavourite = () => attempt(async () => setFavourite((await keepInMine(recipe)).id, !favourite));
  const edit = (field) => navigation.navigate('RecipeEditor', { id, field });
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
      {isMine && <IconButton label="Edit" icon="create-outline" onPress={() => edit()} />}
      {isMine && <RecipeMenu recipe={recipe} onOpen={onOpen} onDeleted={onClose} />}
    </>
  );
  const slots = findSlots(recipe);
  const footer = (
    <>
      <UpdateSlotButtons recipe={recipe} />
      <Button
        kind={slots.some(({ needsUpdate }) => needsUpdate) ? 'outline' : 'primary'}
        icon="bluetooth-outline"
        label="Send to slot…"
        onPress={() => navigation.navigate('Send', { id })}
      />
    </>
  );
  return (
    <Screen pane={pane} heading={closeButton} actions={actions} footer={footer} scrollRef={scroller}>
      <PhotoCarousel recipe={recipe} photos={photos} onAddPhotos={isMine ? () => edit() : undefined} />
      <Credit recipe={recipe} isMine={isMine} slots={slots} />
      {!isMine && <SaveToMine recipe={recipe} copy={copy} onOpen={onOpen} />}
      {isMine && <TunedFrom recipe={recipe} />}
      <SettingsPanel
        recipe={recipe}
        onReveal={(y) => scroller.current?.scrollTo({ y })}
        onEdit={isMine ? edit : undefined}
      />
      <Notes recipe={recipe} />
      <RecipeActions recipe={recipe} isMine={isMine} />
      <ClosestRecipes recipe={recipe} />
    </Screen>
  );
}
