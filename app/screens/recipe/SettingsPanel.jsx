import { useState } from 'react';
import { missingFields } from '../../../core/camera';
import { Card, Icon, ListRow, SettingsGrid } from '../../components';
import usePairedBody from '../../hooks/usePairedBody';
import { colors, space } from '../../theme';

export default function SettingsPanel({ recipe, onPressSetting }) {
  const [open, setOpen] = useState(false);
  const body = usePairedBody();
  return (
    <Card gap={space.xs} paddingTop={0} paddingBottom={open ? space.lg : 0}>
      <ListRow
        label="Settings"
        icon="options-outline"
        aria-expanded={open}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color={colors.caption} />}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <SettingsGrid
          recipe={recipe}
          missing={body ? missingFields(body) : undefined}
          onPressSetting={onPressSetting}
        />
      )}
    </Card>
  );
}
