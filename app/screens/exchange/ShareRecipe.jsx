import { useRef, useState } from 'react';
import { completeRecipe, encodeShareCode, searchWords, writeRecipeText } from '../../../core/recipe';
import { Body, Button, Heading, Notice, RecipeCard, RecipeUnavailable, Screen, Segments } from '../../components';
import ShareCard from '../../components/ShareCard';
import { HAS_SHARE_SHEET, shareFile } from '../../device/sharing';
import { snapshot } from '../../device/snapshot';
import useRecipe from '../../hooks/useRecipe';
import useTask from '../../hooks/useTask';
import { exportRecipe } from '../../stores/archive';
import LeftOutNotice from './LeftOutNotice';
import { noteOnLink, shareLinkOf } from './shareLink';
import TextSheet from './TextSheet';

const FORMS = [
  { value: 'card', label: 'Card' },
  { value: 'text', label: 'Text' },
  { value: 'link', label: 'Link' },
  { value: 'code', label: 'Code' },
  { value: 'file', label: 'File' },
];

const NOTES = {
  card: 'Scanning the card rebuilds the recipe exactly. Other photos and tags stay behind.',
  text: 'For anyone to dial in. Pasted into Scan, it rebuilds the recipe exactly.',
  code: 'The code carries every setting, the name, the maker and the advice. Photos and tags stay behind.',
  file: 'One file with the recipe, its tags, its source link and all its photos, without their location or serial number. Notes and earlier versions stay behind. It opens in Account, Export and import.',
};

// Only letters and digits of the user's text reach a file name.
const fileNameOf = ({ name }) => searchWords(name).join('-').normalize().slice(0, 60) || 'recipe';

export default function ShareRecipe({ id }) {
  const { recipe, photos, isMine, status, retry } = useRecipe(id);
  const [form, setForm] = useState('card');
  const [leftOut, setLeftOut] = useState([]);
  const card = useRef(null);
  const { busy, error, run } = useTask();
  if (!recipe) {
    return (
      <Screen title="Share">
        <RecipeUnavailable status={status} retry={retry} />
      </Screen>
    );
  }

  const code = encodeShareCode(completeRecipe(recipe));
  const texts = { code, link: shareLinkOf(code), text: writeRecipeText(recipe) };
  const isOffered = { file: isMine, link: texts.link !== null };
  const options = FORMS.filter(({ value }) => isOffered[value] ?? true);
  const choice = <Segments label="Share as" options={options} value={form} onChange={setForm} />;
  if (form in texts) {
    return (
      <TextSheet form={form} text={texts[form]} note={form === 'link' ? noteOnLink(texts.link) : NOTES[form]}>
        {choice}
        {form !== 'text' && <Heading>{recipe.name}</Heading>}
      </TextSheet>
    );
  }

  async function share() {
    if (form === 'file') setLeftOut(await exportRecipe(recipe, fileNameOf(recipe)));
    else await shareFile({ uri: await snapshot(card.current), name: `${fileNameOf(recipe)}.jpg` });
  }

  const footer = (
    <>
      {error && <Notice tone="danger" title="Not shared" text={error.message} />}
      <Button
        kind="primary"
        label={`${HAS_SHARE_SHEET ? 'Share' : 'Download'} ${form}`}
        busy={busy}
        onPress={() => run(share)}
      />
    </>
  );
  return (
    <Screen title="Share" footer={footer}>
      {choice}
      {form === 'card' ? (
        <ShareCard ref={card} recipe={recipe} photo={photos[0]} code={code} />
      ) : (
        <RecipeCard recipe={recipe} photo={photos[0]} onPress={() => run(share)} />
      )}
      <Body tone="quiet">{NOTES[form]}</Body>
      {form === 'file' && <LeftOutNotice leftOut={leftOut} />}
    </Screen>
  );
}
