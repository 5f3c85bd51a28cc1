import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Problems, Row, Screen, Section, confirmDiscard } from '../../../components';
import useFilesHeld from '../../../hooks/useFilesHeld';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import PhotoStrip from '../PhotoStrip';
import SaveBar from '../SaveBar';
import TextControl from '../TextControl';
import useFieldScroll from '../useFieldScroll';
import useSaveRecipe from '../useSaveRecipe';
import OpenLines from './OpenLines';
import QuestionSheet from './QuestionSheet';
import ReadingSummary from './ReadingSummary';
import { page as pageStyle } from './Review.styles';
import ReviewGrid from './ReviewGrid';
import Source from './Source';
import useReview from './useReview';

const HEADLINE = { name: { flex: 3 }, maker: { flex: 2 } };
const DETAILS = ['tags', 'notes', 'sourceUrl'];

/** A recipe that was read, beside what it was read from. */
export default function Review({ draft }) {
  const navigation = useNavigation();
  const { result, source, problems, onDone } = draft;
  const review = useReview(draft);
  useFilesHeld();
  // A checklist still holds what was read, so only changes can be lost.
  const guard = useLeaveGuard(!onDone || review.isChanged, confirmDiscard);
  const saving = useSaveRecipe(review, { source, guard });
  const { scroller, page, register, scrollTo } = useFieldScroll();

  function handBack() {
    onDone({ recipe: review.recipe, answers: review.answers, photos: review.photos });
    guard.release();
    navigation.goBack();
  }

  const show = (id) => (id in HEADLINE || DETAILS.includes(id) ? scrollTo(id) : review.ask({ kind: 'field', id }));
  const isGuessed = (id) => result.guessed?.includes(id) && !(id in review.answers.values);
  const textField = (id) => (
    <View key={id} testID={`field-${id}`} collapsable={false} ref={register(id)} style={HEADLINE[id]}>
      <TextControl
        id={id}
        value={review.form[id]}
        error={review.errors[id]}
        stored={{ source, maker: result.values.maker }}
        onChange={(value) => review.set(id, value)}
        {...(id === 'maker' && source === 'scan' && { placeholder: 'Add credit' })}
        {...(isGuessed(id) && { hint: 'Guessed. Is it right?' })}
      />
    </View>
  );

  const footer = (
    <SaveBar
      editor={review}
      saving={saving}
      label={onDone ? 'Done' : 'Save'}
      onAsk={() => review.ask(review.questions[0])}
      onShow={show}
      onSave={onDone ? handBack : saving.save}
    />
  );
  return (
    <Screen title="Review" scrollRef={scroller} footer={footer}>
      <View ref={page} collapsable={false} style={pageStyle}>
        <Source draft={draft} review={review} />
        {problems.length > 0 && <Problems problems={problems} />}
        <Row alignItems="flex-start">{Object.keys(HEADLINE).map(textField)}</Row>
        <ReadingSummary draft={draft} review={review} />
        <OpenLines review={review} />
        <ReviewGrid draft={draft} review={review} />
        <Section title="Photos and notes" gap={16} marginTop={16}>
          <PhotoStrip
            baseSim={review.form.baseSim}
            photos={review.photos}
            onChange={review.setPhotos}
            onPreparing={review.setIsPreparingPhotos}
          />
          {DETAILS.map(textField)}
        </Section>
      </View>
      {review.asked && <QuestionSheet draft={draft} review={review} />}
    </Screen>
  );
}
