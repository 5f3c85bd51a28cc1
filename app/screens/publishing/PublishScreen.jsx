import { useState } from 'react';
import { ANONYMOUS, isSamplePhoto, validateCredit, validatePublicWords } from '../../../core/account';
import {
  Button,
  Caption,
  CheckRow,
  Column,
  ListRow,
  Notice,
  RecipeCard,
  RecipeUnavailable,
  Screen,
  SignInPrompt,
  notify,
} from '../../components';
import useRecipe from '../../hooks/useRecipe';
import useTask from '../../hooks/useTask';
import { useAccount } from '../../stores/session';
import { queueSubmission } from '../../stores/submissions';
import { syncNow } from '../../stores/sync';

function obstacleTo({ recipe, photos, account }) {
  const { maker } = validateCredit(recipe, account.displayName);
  if (maker && ['library', 'code'].includes(recipe.source))
    return `This is a copy of a recipe by ${recipe.maker}, and you can publish only your own.`;
  const [problem] = Object.values(validatePublicWords(recipe));
  return maker ?? problem ?? (photos.length === 0 ? 'Add at least one photo that you shot with this recipe.' : null);
}

export default function PublishScreen({ navigation, route }) {
  const { id } = route.params;
  const account = useAccount();
  const { recipe, photos: allPhotos, isMine } = useRecipe(id);
  const [choice, setChoice] = useState(null);
  const [isOwnWork, setIsOwnWork] = useState(false);
  const { busy, error, run } = useTask();

  if (!account) return <SignInPrompt title="Publish" text="Publishing needs an account, also when it is anonymous." />;
  if (!isMine) {
    return (
      <Screen title="Publish">
        <RecipeUnavailable status="missing" />
      </Screen>
    );
  }

  const anonymous = choice ?? account.anonymousDefault;
  const photos = allPhotos.filter(isSamplePhoto);
  const obstacle = obstacleTo({ recipe, photos, account });
  const edit = () => navigation.navigate('RecipeEditor', { id });

  // The account's page follows the upload from here, so nothing waits on the network.
  async function submit() {
    await queueSubmission(account.id, recipe, { photos, anonymous });
    syncNow();
    notify('On its way to the curators');
    navigation.navigate('Tabs', { screen: 'Account' }, { pop: true });
  }

  const footer = (
    <>
      {error && <Notice tone="danger" text={error.message} />}
      <Button
        kind="primary"
        label="Submit for review"
        busy={busy}
        disabled={Boolean(obstacle) || !isOwnWork}
        onPress={() => run(submit)}
      />
    </>
  );
  return (
    <Screen title="Publish" footer={footer}>
      {obstacle && (
        <Notice tone="warning" text={obstacle}>
          <Button label="Edit recipe" onPress={edit} />
        </Notice>
      )}
      <RecipeCard
        recipe={{ ...recipe, favourite: false, maker: anonymous ? ANONYMOUS : account.displayName }}
        photo={photos[0]}
        onPress={edit}
      />
      {photos.length < allPhotos.length && (
        <Caption>Illustrations are left out: they were not shot with this recipe.</Caption>
      )}
      <Column gap={0}>
        <CheckRow
          label="This recipe and its photos are my own"
          detail="The photos are camera JPEGs, shot with these settings."
          checked={isOwnWork}
          onChange={setIsOwnWork}
        />
        <CheckRow
          label="Publish anonymously"
          detail="Nobody is shown who made it, curators included."
          checked={anonymous}
          onChange={setChoice}
        />
        <ListRow
          icon="ribbon-outline"
          label="Verification standard"
          detail="A curator checks it before it appears in Discover."
          onPress={() => navigation.navigate('Standard')}
        />
      </Column>
    </Screen>
  );
}
