import { useState } from 'react';
import { NO_ANSWERS, reviewOf, withDismissedLines, withValue } from '../../../../core/import';
import { formOf, readForm } from '../form';
import usePhotoList from '../usePhotoList';

/** The state of a draft's review: what `useRecipeForm` gives, with what `reviewOf` does and the question that is `asked`. */
export default function useReview({ result, photos, answers: earlier = NO_ANSWERS }) {
  const [answers, setAnswers] = useState(earlier);
  const [asked, ask] = useState(null);
  const photoList = usePhotoList(photos);
  const review = reviewOf(result, answers);
  const form = { ...formOf(review.stated, review.doubts), ...answers.values };
  const { recipe, errors } = readForm({ ...form, notes: withDismissedLines(form.notes, review.lines) });
  const isUnanswered = (id) => review.questions.some((question) => question.id === id);

  return {
    ...review,
    ...photoList,
    form,
    recipe,
    // A field that waits for its first value is a question, not a fault.
    errors: Object.fromEntries(Object.entries(errors).filter(([id]) => form[id] !== null || !isUnanswered(id))),
    answers,
    isUnanswered,
    isChanged: answers !== earlier || photoList.hasNewPhotos,
    asked,
    ask,
    set: (id, value) => setAnswers((old) => withValue(old, id, value)),
    /** Takes `next` as the answers. One that `goesOn` leads to the next question, about the field `preferred` if there is one. */
    answer(next, { goesOn = true, preferred } = {}) {
      setAnswers(next);
      const { questions } = reviewOf(result, next);
      const isNew = ({ id }) => id && (id === preferred || !isUnanswered(id));
      ask(questions.find(isNew) ?? (goesOn ? questions[0] : null) ?? null);
    },
  };
}
