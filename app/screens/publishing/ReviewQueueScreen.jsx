import { Caption, EmptyState, FetchState, Screen, SignInPrompt } from '../../components';
import useFetched from '../../hooks/useFetched';
import { queueQuery } from '../../stores/curation';
import { useAccount } from '../../stores/session';
import QueueEntry from './QueueEntry';

const TITLE = 'Curator queue';

export default function ReviewQueueScreen() {
  const account = useAccount();
  if (!account) return <SignInPrompt title={TITLE} />;
  return (
    <Screen title={TITLE}>
      {account.curator ? <Queue /> : <EmptyState icon="shield-outline" title="Only curators can open the queue" />}
    </Screen>
  );
}

function Queue() {
  const fetched = useFetched(queueQuery);
  const { recipes, hasMore } = fetched.data ?? {};
  return (
    <>
      <FetchState label="Loading the queue" fetched={fetched} />
      {recipes?.length === 0 && (
        <EmptyState
          icon="checkmark-done-outline"
          title="Nothing is waiting"
          text="Submissions and removal requests appear here."
        />
      )}
      {recipes?.map((recipe) => (
        <QueueEntry key={recipe.id} recipe={recipe} />
      ))}
      {hasMore && <Caption>More are waiting, and appear as these are decided.</Caption>}
    </>
  );
}
