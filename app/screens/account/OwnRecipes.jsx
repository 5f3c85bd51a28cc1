import { View } from '@tamagui/core';
import {
  Body,
  Button,
  Caption,
  FetchState,
  Grow,
  RecipePicture,
  Row,
  Section,
  attempt,
  confirm,
} from '../../components';
import useFetched from '../../hooks/useFetched';
import { ownEntriesQuery, withdraw } from '../../stores/curation';
import { photoPath } from '../../stores/photos';
import { cancelSubmission, useSubmissions } from '../../stores/submissions';
import { radius, space } from '../../theme';

const STATUSES = {
  pending: 'Waiting for review',
  verified: 'Verified, in Discover',
  rejected: 'Rejected',
  takenDown: 'Taken down',
};

function Entry({ recipe, photo, status, action, onPress }) {
  return (
    <Row gap={space.md}>
      <View width={52} height={52} borderRadius={radius.control} overflow="hidden">
        <RecipePicture baseSim={recipe.baseSim} photo={photo} />
      </View>
      <Grow>
        <Body>{recipe.name}</Body>
        <Caption>{status}</Caption>
      </Grow>
      <Button kind="plain" label={action} aria-label={`${action} ${recipe.name}`} onPress={() => attempt(onPress)} />
    </Row>
  );
}

const statusOf = ({ status, anonymous, rejectReason }) =>
  `${STATUSES[status]}${anonymous ? ', anonymous' : ''}${rejectReason ? `: ${rejectReason}` : ''}`;

export default function OwnRecipes({ accountId }) {
  const all = useSubmissions((state) => state.list).filter((submission) => submission.accountId === accountId);
  const fetched = useFetched(ownEntriesQuery(accountId, all.length));
  // One whose answer was lost is in both lists until the next sync.
  const hasArrived = (id) => fetched.data?.some(({ listing }) => listing.requestId === id);
  const queued = all.filter(({ id, cancelled }) => !cancelled && !hasArrived(id));

  async function confirmWithdrawal({ id, name }) {
    const message = 'It leaves the library and the review queue. Copies that people saved stay with them.';
    if (!(await confirm({ title: `Withdraw “${name}”?`, message, action: 'Withdraw', destructive: true }))) return;
    await withdraw(id);
  }

  return (
    <Section title="Published recipes">
      {queued.map(({ id, recipe, photoIds, refusal }) => (
        <Entry
          key={id}
          recipe={recipe}
          photo={{ localUri: photoPath(photoIds[0]) }}
          status={refusal ? `Not accepted: ${refusal}` : 'Waiting to upload'}
          action={refusal ? 'Dismiss' : 'Cancel'}
          onPress={() => cancelSubmission(id)}
        />
      ))}
      {fetched.data?.map((recipe) => (
        <Entry
          key={recipe.id}
          recipe={recipe}
          photo={recipe.photos[0]}
          status={statusOf(recipe.listing)}
          action="Withdraw"
          onPress={() => confirmWithdrawal(recipe)}
        />
      ))}
      {fetched.data?.length === 0 && queued.length === 0 && (
        <Caption>None yet. Open a recipe of your own and choose Publish.</Caption>
      )}
      <FetchState label="Loading your recipes" fetched={fetched} />
    </Section>
  );
}
