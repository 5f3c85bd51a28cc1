import { bodyOf, missingFields } from '../../../core/camera';
import { SETTINGS } from '../../../core/recipe';
import { SettingsGrid } from '../../components';

const NOT_READ = { text: '–', tone: 'quiet', note: 'Not read from the camera' };

/** What a slot holds. A setting that was not read shows no value, rather than a default that may be wrong. */
export default function HeldSettings({ held, camera }) {
  const missing = missingFields(bodyOf(camera));
  const unread = SETTINGS.filter(({ id }) => !(id in held)).map(({ id }) => [
    id,
    { ...NOT_READ, note: missing[id] ?? NOT_READ.note },
  ]);
  return <SettingsGrid recipe={held} marks={Object.fromEntries(unread)} />;
}
