import Button from './Button';
import EmptyState from './EmptyState';
import Notice from './Notice';

/** The loading and failed states of `useFetched`. */
export default function FetchState({ label, fetched: { data, error, reload } }) {
  if (!error) return data === undefined ? <EmptyState busy title={label} /> : null;
  return (
    <Notice tone="warning" text={error.message}>
      <Button label="Try again" onPress={reload} />
    </Notice>
  );
}
