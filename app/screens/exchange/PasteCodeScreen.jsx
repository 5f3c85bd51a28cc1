import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { findShareCodes } from '../../../core/import';
import { Button, Caption, Column, Notice, ProgressBar, Screen, TextField } from '../../components';
import useOpenFindings from '../../hooks/useOpenFindings';
import useReading from '../../hooks/useReading';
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
  const { progress, read } = useReading();
  const open = useOpenFindings();
  const [text, setText] = useState(code);
  const [remark, setRemark] = useState(null);
  const pasted = readPasted(text);
  const { recipe, palette, error, mayBeWords } = pasted;

  const codeCount = recipe || palette ? findShareCodes(text).length : 0;

  async function scanText(words) {
    const outcome = await read({ text: words });
    if (outcome?.findings.length > 0) open(outcome);
    else if (outcome)
      setRemark(outcome.problems[0]?.message ?? 'That is a link. Copy the text of its page, and paste that.');
  }

  function edit(next) {
    setText(next);
    setRemark(null);
    if (next.length - text.length <= PASTED_LENGTH) return;
    const reading = readPasted(next);
    if (reading.mayBeWords) scanText(next);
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
          error={progress ? undefined : error?.message}
          onChangeText={edit}
        />
        {error?.kind === 'damaged' && !mayBeWords && (
          <Caption>Copy all of it again. If you are typing it, a code never holds the letters I, L, O or U.</Caption>
        )}
        {remark && <Notice text={remark} />}
        {progress && <ProgressBar label={progress.label} value={progress.value} />}
        {codeCount > 1 && (
          <Notice tone="warning" text={`This text holds ${codeCount} codes. Only the first is shown below.`}>
            <Button label="Open them all" onPress={() => scanText(text)} />
          </Notice>
        )}
        {mayBeWords && !remark && !progress && (
          <Button icon="scan-outline" label="Read it as a recipe in words" onPress={() => scanText(text)} />
        )}
        {text === '' && <Button icon="clipboard-outline" label="Paste from clipboard" onPress={paste} />}
        {error && <Button icon="close-outline" label="Clear" onPress={() => edit('')} />}
      </Column>
      {(recipe || palette) && <CodePreview {...pasted} />}
    </Screen>
  );
}
