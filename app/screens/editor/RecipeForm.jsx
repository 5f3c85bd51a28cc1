import { useRef } from 'react';
import { View } from 'react-native';
import { FIELD, applies } from '../../../core/recipe';
import { Screen, Section, confirmDiscard } from '../../components';
import useFilesHeld from '../../hooks/useFilesHeld';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import { sections } from './Editor.styles';
import FieldControl from './FieldControl';
import PhotoStrip from './PhotoStrip';
import SaveBar from './SaveBar';
import { SECTIONS } from './sections';
import useFieldScroll from './useFieldScroll';
import useRecipeForm from './useRecipeForm';
import useSaveRecipe from './useSaveRecipe';

export default function RecipeForm({ recipe: stored, photos, startAt }) {
  const editor = useRecipeForm({ recipe: stored, photos });
  useFilesHeld();
  const guard = useLeaveGuard(editor.isChanged, confirmDiscard);
  const saving = useSaveRecipe(editor, { stored, guard });
  const { scroller, page, register, scrollTo } = useFieldScroll();
  const pendingStart = useRef(startAt);

  function showStart() {
    scrollTo(pendingStart.current, false);
    pendingStart.current = null;
  }

  return (
    <Screen
      title={stored ? 'Edit recipe' : 'New recipe'}
      scrollRef={scroller}
      footer={<SaveBar editor={editor} saving={saving} onShow={scrollTo} onSave={saving.save} />}
    >
      <View ref={page} collapsable={false} style={sections} onLayout={showStart}>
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
                <View key={id} testID={`field-${id}`} collapsable={false} ref={register(id)}>
                  <FieldControl id={id} editor={editor} stored={stored} />
                </View>
              ))}
          </Section>
        ))}
      </View>
    </Screen>
  );
}
