import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button, Caption, Column, Notice, Screen, TextField } from '../../components';
import useTextScan from '../../hooks/useTextScan';
import CodePreview from './CodePreview';
import { readPasted } from './readPasted';
import SaveReceived from './SaveReceived';

const BOX = { minHeight: 96 };

// More than this many characters at once were pasted, not typed or dictated.
const PASTED_LENGTH = 20;

export default function PasteCodeScreen({ route }) {
  const code = String(route.params?.code ?? '');
  return <PasteCode key={code} code={code} />;
}

function PasteCode({ code }) {
  const scanText = useTextScan();
  const [text, setText] = useState(code);
  const [remark, setRemark] = useState(null);
  const pasted = readPasted(text);
  const { recipe, palette, error, mayBeWords } = pasted;

  function edit(next) {
    setText(next);
    setRemark(null);
    if (next.length - text.length <= PASTED_LENGTH) return;
    const reading = readPasted(next);
    if (reading.mayBeWords) setRemark(scanText(next));
    else if (!reading.error) Keyboard.dismiss();
  }

  async function paste() {
    const copied = await getStringAsync().catch(() => '');
    if (copied.trim()) edit(copied);
    else setRemark('Nothing could be pasted. Copy the code first, or paste it into the box.');
  }

  return (
    <Screen title="Paste code" footer={<SaveReceived {...pasted} />}>
      <Column>
        <TextField
          label="Code"
          hint="A recipe or palette code, alone or inside a message."
          placeholder="CFR1…"
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          style={BOX}
          value={text}
          error={error?.message}
          onChangeText={edit}
        />
        {error?.kind === 'damaged' && !mayBeWords && (
          <Caption>Copy all of it again. If you are typing it, a code never holds the letters I, L, O or U.</Caption>
        )}
        {remark && <Notice text={remark} />}
        {mayBeWords && !remark && (
          <Button icon="scan-outline" label="Read it as a recipe in words" onPress={() => setRemark(scanText(text))} />
        )}
        {text === '' && <Button icon="clipboard-outline" label="Paste from clipboard" onPress={paste} />}
        {error && <Button icon="close-outline" label="Clear" onPress={() => edit('')} />}
      </Column>
      {(recipe || palette) && <CodePreview {...pasted} />}
    </Screen>
  );
}
