import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { classifyPastedText } from '../../../core/recipe';
import { Body, Button, Screen, TextField, confirmDiscard } from '../../components';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useTextScan, { TEXT_LIMIT } from '../../hooks/useTextScan';

const EXAMPLE = 'Classic Chrome\nWB: Daylight, +2 Red & -4 Blue\nHighlight -1, Shadow +2\nGrain: Weak, Small';
const BOX = { height: 260 };

export default function ScanTextScreen({ navigation }) {
  const scanText = useTextScan();
  const [text, setText] = useState('');
  const [alreadyRead, setAlreadyRead] = useState('');
  const [error, setError] = useState(null);
  const isEmpty = text.trim() === '';
  useLeaveGuard(!isEmpty && text !== alreadyRead, confirmDiscard);

  function edit(next) {
    setText(next);
    setError(null);
  }

  async function paste() {
    const copied = await getStringAsync().catch(() => '');
    if (copied.trim()) edit(copied);
    else setError('Nothing could be pasted. Copy the recipe first, or paste it into the box.');
  }

  function read() {
    const pasted = classifyPastedText(text);
    const code = pasted.kind !== 'text' && (pasted.code ?? text);
    if (code) navigation.navigate('PasteCode', { code });
    const refusal = code ? null : scanText(text);
    setError(refusal);
    if (!refusal) setAlreadyRead(text);
  }

  return (
    <Screen title="Paste text" footer={<Button kind="primary" label="Read recipe" disabled={isEmpty} onPress={read} />}>
      <Body tone="quiet">
        A caption, a message or a whole web page. The settings are picked out on this device, and you check them before
        saving.
      </Body>
      <TextField
        label="Recipe text"
        hint={`Any layout, in nine languages. Up to ${TEXT_LIMIT}.`}
        placeholder={EXAMPLE}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        style={BOX}
        value={text}
        error={error}
        onChangeText={edit}
      />
      {isEmpty ? (
        <Button icon="clipboard-outline" label="Paste from clipboard" onPress={paste} />
      ) : (
        <Button icon="close-outline" label="Clear" onPress={() => edit('')} />
      )}
    </Screen>
  );
}
