import { useIsFocused } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useEffect, useEffectEvent } from 'react';
import {
  Body,
  Button,
  Caption,
  Card,
  Column,
  FieldNote,
  ProgressBar,
  Screen,
  Strong,
  TextField,
} from '../../components';
import { watchLongPastes } from '../../device/longPaste';
import KeptLink from './KeptLink';

const EXAMPLE = 'Classic Chrome\nWB: Daylight, +2 Red & -4 Blue\nHighlight -1, Shadow +2\nGrain: Weak, Small';
const BOX = { height: 260 };

// A text box lays out all that it holds, which takes seconds for a whole collection.
const LONGEST_IN_BOX = 50_000;
const PREVIEW_LENGTH = 600;

function LongText({ text, error }) {
  return (
    <Column gap={6}>
      <Card>
        <Strong>{`${text.length.toLocaleString('en')} characters pasted`}</Strong>
        <Caption numberOfLines={8}>{text.slice(0, PREVIEW_LENGTH)}</Caption>
      </Card>
      <FieldNote error={error} />
    </Column>
  );
}

export default function TextScan({ title, wayBar, scan }) {
  const { text, isEmpty, error, progress, edit } = scan;

  const isFocused = useIsFocused();
  const append = useEffectEvent((pasted) => edit(isEmpty ? pasted : `${text}\n${pasted}`));
  useEffect(() => (isFocused ? watchLongPastes(LONGEST_IN_BOX, (pasted) => append(pasted)) : undefined), [isFocused]);

  async function paste() {
    const copied = await getStringAsync().catch(() => '');
    if (copied.trim()) edit(copied);
    else scan.refuse('Nothing could be pasted. Copy the recipe first, or paste it into the box.');
  }

  const footer = progress ? (
    <>
      <ProgressBar label={progress.label} value={progress.value} />
      <Button label="Cancel" onPress={scan.cancel} />
    </>
  ) : (
    <Button kind="primary" label="Read recipe" disabled={isEmpty} onPress={scan.read} />
  );
  return (
    <Screen title={title} footer={footer}>
      <Column>
        {wayBar}
        <KeptLink />
        {text.length > LONGEST_IN_BOX ? (
          <LongText text={text} error={error} />
        ) : (
          <TextField
            label="Recipe text"
            placeholder={EXAMPLE}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            readOnly={Boolean(progress)}
            style={BOX}
            value={text}
            error={error}
            onChangeText={edit}
          />
        )}
        {isEmpty ? (
          <Button icon="clipboard-outline" label="Paste from clipboard" onPress={paste} />
        ) : (
          <Button icon="close-outline" label="Clear" disabled={Boolean(progress)} onPress={() => edit('')} />
        )}
        <Body tone="quiet" fontSize={14}>
          A caption, a whole web page or a spreadsheet’s cells, up to 5 MB. It is read on this device, and you check the
          settings before saving.
        </Body>
      </Column>
    </Screen>
  );
}
