import { useEffect, useState } from 'react';
import { ListRow, Strong, attempt } from '../../components';
import { notificationPermission, requestNotificationPermission } from '../../device/notifications';

/** Shown for as long as the system would still put the question. */
export default function NotificationsRow() {
  const [permission, setPermission] = useState(null);
  useEffect(() => {
    attempt(notificationPermission).then(setPermission);
  }, []);
  if (permission !== 'undetermined') return null;
  return (
    <ListRow
      icon="notifications-outline"
      label="Notifications"
      detail="Only to say when to leave for a shoot"
      trailing={<Strong tone="accent">Allow</Strong>}
      onPress={() => attempt(requestNotificationPermission).then(setPermission)}
    />
  );
}
