import { setStringAsync } from 'expo-clipboard';
import { Body, Button, Caption, Card, Screen, attempt, notify } from '../../components';
import { HAS_SHARE_SHEET, shareText } from '../../device/sharing';

const FORMS = {
  code: { share: 'Share code', copy: 'Copy code', copied: 'Code copied' },
  link: { share: 'Share link', copy: 'Copy link', copied: 'Link copied' },
  text: { share: 'Share as text', copy: 'Copy as text', copied: 'Text copied' },
};

/** A screen that offers some text to copy or share, below its children. `form` is code, link or text. */
export default function TextSheet({ form, text, note, children }) {
  const words = FORMS[form];
  async function copy() {
    if (!(await setStringAsync(text)))
      throw new Error(`The ${form} could not be copied. Select it and copy it yourself.`);
    notify(words.copied);
  }
  const footer = (
    <>
      {HAS_SHARE_SHEET && <Button kind="primary" label={words.share} onPress={() => attempt(() => shareText(text))} />}
      <Button kind={HAS_SHARE_SHEET ? 'outline' : 'primary'} label={words.copy} onPress={() => attempt(copy)} />
    </>
  );
  return (
    <Screen title="Share" footer={footer}>
      {children}
      <Card>
        <Body testID={`share-${form}`} userSelect="text">
          {text}
        </Body>
      </Card>
      <Caption marginTop={-12}>{note}</Caption>
    </Screen>
  );
}
