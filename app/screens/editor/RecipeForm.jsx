import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { View } from 'react-native';
import { FIELD, applies, diff } from '../../../core/recipe';
import { Screen, Section, confirmDiscard, confirmSameLook, notify } from '../../components';
import useFilesHeld from '../../hooks/useFilesHeld';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useTask from '../../hooks/useTask';
import { findSameLook, saveRecipe } from '../../stores/recipes';
import { sections } from './Editor.styles';
import FieldControl from './FieldControl';
import FieldReview from './FieldReview';
import PhotoStrip from './PhotoStrip';
import ReadingSummary from './ReadingSummary';
import SaveBar from './SaveBar';
import { SECTIONS } from './sections';
import useRecipeForm from './useRecipeForm';

function store({ recipe, photos, openedPhotos }, stored, draft) {
  if (!stored) return saveRecipe(recipe, { source: draft?.source ?? 'scratch', photos });
  // A photo that has not reached this device was not shown, so it was not removed either.
  return saveRecipe(recipe, { opened: { ...stored, photoIds: openedPhotos.map(({ id }) => id) }, photos });
}

export default function RecipeForm({ recipe: stored, photos, draft, startAt }) {
  const navigation = useNavigation();
  const editor = useRecipeForm({ recipe: stored, photos, draft });
  useFilesHeld();
  const saving = useTask();
  const guard = useLeaveGuard(editor.isChanged, confirmDiscard);
  const scroller = useRef(null);
  const page = useRef(null);
  const blocks = useRef({});

  const pendingStart = useRef(startAt);

  const show = (id, animated = true) =>
    blocks.current[id]?.measureLayout(page.current, (_, top) =>
      scroller.current.scrollTo({ y: Math.max(0, top - 48), animated }),
    );

  function showStart() {
    show(pendingStart.current, false);
    pendingStart.current = null;
  }

  async function save() {
    const isNewLook = !stored || diff(stored, editor.recipe).length > 0;
    if (isNewLook && !(await confirmSameLook(findSameLook(editor.recipe, stored?.id)))) return;
    const saved = await saving.run(() => store(editor, stored, draft));
    if (!saved) return;
    guard.release();
    notify('Saved to Mine');
    if (stored) navigation.goBack();
    else navigation.replace('Recipe', { id: saved.id });
  }

  const title = (stored && 'Edit recipe') || (draft ? 'Review' : 'New recipe');
  return (
    <Screen
      title={title}
      scrollRef={scroller}
      footer={<SaveBar editor={editor} saving={saving} onShow={show} onSave={save} />}
    >
      <View ref={page} collapsable={false} style={sections} onLayout={showStart}>
        {draft && <ReadingSummary result={draft.result} editor={editor} />}
        <PhotoStrip
          baseSim={editor.form.baseSim}
          photos={editor.photos}
          onChange={editor.setPhotos}
          onPreparing={editor.setIsPreparingPhotos}
        />
        {SECTIONS.map(({ title: heading, ids }) => (
          <Section key={heading} title={heading} gap={16}>
            {ids
              .filter((id) => !FIELD[id] || applies(id, editor.form))
              .map((id) => (
                <View
                  key={id}
                  testID={`field-${id}`}
                  collapsable={false}
                  ref={(node) => void (blocks.current[id] = node)}
                >
                  <FieldReview id={id} draft={draft} editor={editor}>
                    <FieldControl id={id} editor={editor} stored={stored} source={draft?.source} />
                  </FieldReview>
                </View>
              ))}
          </Section>
        ))}
      </View>
    </Screen>
  );
}
