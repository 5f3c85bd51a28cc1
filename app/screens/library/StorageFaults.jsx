import { Button, Notice } from '../../components';
import useStorageFaults from '../../hooks/useStorageFaults';
import { loadCollections } from '../../stores/collection';
import { Inset } from './Library.styles';

export default function StorageFaults() {
  const faults = useStorageFaults();
  if (!faults) return null;
  return (
    <Inset>
      <Notice tone="danger" text={faults}>
        <Button label="Check again" onPress={loadCollections} />
      </Notice>
    </Inset>
  );
}
