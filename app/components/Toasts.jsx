import { Toast, toast, useToasts } from '@tamagui/toast';
import { useEffect, useId, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { View } from '@tamagui/core';
import { create } from 'zustand';
import Button from './Button';
import { Grow } from './Layout.styles';
import { Strip } from './Toasts.styles';
import { Body } from './Type.styles';

const SHORT_TOAST_MS = 3000;
/** How long a message with an action, or a failure, stays. */
export const LONG_TOAST_MS = 8000;
const MOST_SHOWN = 2;

function show(text, { action, isError = false }) {
  AccessibilityInfo.announceForAccessibility(text);
  // A deadline, not a duration: a message moves from screen to screen with the user.
  const expiresAt = Date.now() + (action || isError ? LONG_TOAST_MS : SHORT_TOAST_MS);
  toast(text, { data: { action, isError, expiresAt } });
}

/** A passing message, with an optional `action` of `{ label, onPress }`. */
export const notify = (text, action) => show(text, { action });

/** Runs work that has no place of its own for an error, and shows the failure. Resolves to undefined then. */
export async function attempt(work) {
  try {
    return await work();
  } catch (error) {
    show(error.message, { isError: true });
  }
}

function Message({ id, title, data: { action, isError, expiresAt } }) {
  const [isHeld, setIsHeld] = useState(false);
  useEffect(() => {
    if (isHeld) return;
    const timer = setTimeout(() => toast.dismiss(id), expiresAt - Date.now());
    return () => clearTimeout(timer);
  }, [id, expiresAt, isHeld]);

  const hold = () => setIsHeld(true);
  const release = () => setIsHeld(false);
  const act = () => {
    toast.dismiss(id);
    action.onPress();
  };
  return (
    <Strip testID="toast">
      <Grow paddingVertical={8}>
        <Body tone={isError ? 'danger' : undefined}>{title}</Body>
      </Grow>
      {action && (
        <View onPointerEnter={hold} onPointerLeave={release}>
          <Button kind="plain" label={action.label} onPress={act} />
        </View>
      )}
    </Strip>
  );
}

/** The ids of the docks in view. The last one is in front. */
const useDocks = create(() => ({ ids: [] }));

/** Where a screen or sheet shows messages. They take room of their own there, and so cover nothing. */
export function ToastDock({ active = true }) {
  const id = useId();
  useEffect(() => {
    if (!active) return;
    useDocks.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useDocks.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, active]);

  const isInFront = useDocks(({ ids }) => ids.at(-1) === id);
  const { toasts } = useToasts();
  const shown = isInFront ? toasts.filter((message) => !message.delete).slice(0, MOST_SHOWN) : [];
  return (
    <View aria-live="polite" flexDirection="column-reverse">
      {shown.map((message) => (
        <Message key={message.id} id={message.id} title={message.title} data={message.data} />
      ))}
    </View>
  );
}

/** Holds the messages for every `ToastDock` inside it. */
export const ToastHost = ({ children }) => <Toast>{children}</Toast>;
