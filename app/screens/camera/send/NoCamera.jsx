import { useNavigation } from '@react-navigation/native';
import { Button, CameraDrawing, Column, EmptyState } from '../../../components';

export default function NoCamera({ text }) {
  const navigation = useNavigation();
  return (
    <Column flexGrow={1} justifyContent="center" alignItems="center" gap={0}>
      <CameraDrawing />
      <Column>
        <EmptyState title="No camera yet" text={text}>
          <Button
            kind="primary"
            icon="bluetooth-outline"
            label="Pair a camera"
            onPress={() => navigation.navigate('Pair')}
          />
        </EmptyState>
      </Column>
    </Column>
  );
}
