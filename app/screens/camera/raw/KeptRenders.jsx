import { useState } from 'react';
import { Button, Caption, Grow, IconButton, Row, Section, Strong, Tap, attempt, confirm } from '../../../components';
import ZoomViewer from '../../../components/ZoomViewer';
import usePhotoUri from '../../../hooks/usePhotoUri';
import { deleteKeptRender, exportKeptRender, renderPath, useKeptRenders } from '../../../stores/renders';
import Picture from './Picture';

const PAGE = 12;

function KeptRow({ kept }) {
  const uri = usePhotoUri({ localUri: renderPath(kept) });
  const [zoomed, setZoomed] = useState(false);
  async function remove() {
    const question = { title: 'Delete this picture?', message: kept.recipeName, action: 'Delete', destructive: true };
    if (await confirm(question)) await attempt(() => deleteKeptRender(kept));
  }
  return (
    <Row>
      <Tap aria-label={`View kept ${kept.recipeName}`} disabled={!uri} onPress={() => setZoomed(true)}>
        <Picture uri={uri} width={84} />
      </Tap>
      <Grow>
        <Strong numberOfLines={1}>{kept.recipeName}</Strong>
        <Caption numberOfLines={1}>{kept.rawName}</Caption>
      </Grow>
      <IconButton
        label={`Export kept ${kept.recipeName}`}
        icon="share-outline"
        onPress={() => attempt(() => exportKeptRender(kept))}
      />
      <IconButton label={`Delete kept ${kept.recipeName}`} icon="trash-outline" onPress={remove} />
      {zoomed && <ZoomViewer uri={uri} label={kept.recipeName} onClose={() => setZoomed(false)} />}
    </Row>
  );
}

/** They are the user's own, so they show whether or not Pro is active. */
export default function KeptRenders() {
  const kept = useKeptRenders((state) => state.list);
  const [shown, setShown] = useState(PAGE);
  if (kept.length === 0) return null;
  const newestFirst = [...kept].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  return (
    <Section title="Kept pictures">
      {newestFirst.slice(0, shown).map((picture) => (
        <KeptRow key={picture.id} kept={picture} />
      ))}
      {kept.length > shown && <Button kind="plain" label="Show more" onPress={() => setShown(shown + PAGE)} />}
    </Section>
  );
}
