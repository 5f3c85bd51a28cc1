import { describeChanges } from '../../../core/recipe';
import { ListRow } from '../../components';
import useVersions from '../../hooks/useVersions';

function describeLastChange({ settings, next }) {
  const [first, ...others] = describeChanges(settings, next);
  return others.length > 0 ? `${first}, and ${others.length} more` : first;
}

export default function VersionsRow({ recipe, onPress }) {
  const { versions, status } = useVersions(recipe);
  if (versions.length === 0 && status !== 'failed') return null;
  return (
    <ListRow
      icon="time-outline"
      label={versions.length > 0 ? `Versions · ${versions.length + 1}` : 'Versions'}
      detail={versions[0] && describeLastChange(versions[0])}
      onPress={onPress}
    />
  );
}
