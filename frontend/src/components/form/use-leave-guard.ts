import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { Href } from 'expo-router';
import { useEffect, useRef } from 'react';

import { goBack } from '@/services/navigation';
import { useCloseWarning } from '@/services/window';

import { useFeedback } from '../ui';
import type { Question } from '../ui/ConfirmDialog';

interface LeaveOptions {
  /** Other words, where what would be lost was not typed. */
  question?: Partial<Question>;
  /** Takes the place of leaving, for a form that is one step of its screen. */
  onDiscard?: () => void;
}

/** Gives a function that tells whether to drop what was typed, asking only if there is any. */
function useMayDiscard(dirty: boolean, question?: Partial<Question>) {
  const { confirm } = useFeedback();
  useCloseWarning(dirty);
  return async () =>
    !dirty ||
    confirm({
      title: 'Discard your changes?',
      message: 'What you typed has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      ...question,
    });
}

/**
 * Asks before a screen with unsaved changes is left. After a save or a delete, call the returned
 * function: it leaves without asking, back to `to` or by the navigation that it is given.
 */
export function useLeaveGuard(dirty: boolean, { question, onDiscard }: LeaveOptions = {}) {
  const navigation = useNavigation();
  const mayDiscard = useMayDiscard(dirty, question);
  const finished = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (!finished.current && !(await mayDiscard())) return;
    if (onDiscard) onDiscard();
    else navigation.dispatch(data.action);
  });

  return (to: Href | (() => void)) => {
    finished.current = true;
    if (typeof to === 'function') to();
    else goBack(to);
  };
}

/** The same for a form in a sheet: gives the `onClose` that asks first. */
export function useCloseGuard(dirty: boolean, close: () => void) {
  const mayDiscard = useMayDiscard(dirty);
  return async () => {
    if (await mayDiscard()) close();
  };
}

/** For a form in a section, which keeps what was typed while another is shown: says so on leaving. */
export function useUnsavedReminder(dirty: boolean, text: string) {
  const navigation = useNavigation();
  const { toast } = useFeedback();
  useCloseWarning(dirty);
  useEffect(
    () => (dirty ? navigation.addListener('blur', () => toast({ text, failed: true })) : undefined),
    [dirty, navigation, text, toast],
  );
}
