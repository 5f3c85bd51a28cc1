import { setStringAsync } from 'expo-clipboard';
import { Body, Button, Card, Screen, attempt, notify } from '../../components';
import { HAS_SHARE_SHEET, shareText } from '../../device/sharing';

async function copy(code) {
  if (!(await setStringAsync(code))) throw new Error('The code could not be copied. Select it and copy it yourself.');
  notify('Code copied');
}

/** A screen that offers a code, below its children. */
export default function CodeSheet({ code, note, children }) {
  const footer = (
    <>
      {HAS_SHARE_SHEET && <Button kind="primary" label="Share code" onPress={() => attempt(() => shareText(code))} />}
      <Button
        kind={HAS_SHARE_SHEET ? 'outline' : 'primary'}
        label="Copy code"
        onPress={() => attempt(() => copy(code))}
      />
    </>
  );
  return (
    <Screen title="Share" footer={footer}>
      {children}
      <Body tone="quiet">{note}</Body>
      <Card>
        <Body testID="share-code" userSelect="text" figures>
          {code}
        </Body>
      </Card>
    </Screen>
  );
}
