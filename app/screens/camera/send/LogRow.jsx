import { ListRow, attempt } from '../../../components';
import { exportTransferLog } from '../../../stores/transferLog';

export default function LogRow() {
  return (
    <ListRow
      icon="document-text-outline"
      label="Export the transfer log"
      detail="Steps and times only: no serials, tokens or settings"
      trailing={false}
      onPress={() => attempt(exportTransferLog)}
    />
  );
}
