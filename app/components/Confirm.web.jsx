import { create } from 'zustand';
import Button from './Button';
import Sheet from './Sheet';
import { Body } from './Type.styles';

const usePending = create(() => ({ question: null }));

function answer(agreed) {
  usePending.getState().question?.resolve(agreed);
  usePending.setState({ question: null });
}

export function confirm(question) {
  answer(false);
  return new Promise((resolve) => usePending.setState({ question: { ...question, resolve } }));
}

export function ConfirmHost() {
  const question = usePending((state) => state.question);
  if (!question) return null;
  const { title, message, action, cancel = 'Cancel', destructive } = question;
  return (
    <Sheet title={title} onClose={() => answer(false)}>
      {message ? <Body tone="quiet">{message}</Body> : null}
      <Button label={action} kind={destructive ? 'danger' : 'primary'} onPress={() => answer(true)} />
      <Button label={cancel} onPress={() => answer(false)} />
    </Sheet>
  );
}
