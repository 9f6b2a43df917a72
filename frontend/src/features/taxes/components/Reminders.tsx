import { useEffect, useSyncExternalStore } from 'react';
import { Linking } from 'react-native';

import { Card, Toggle, useFeedback } from '@/components/ui';
import { useOpenSession } from '@/providers/use-session';
import { reminders } from '@/services/reminders';
import { paymentReminders } from '@bookkeeping/core/tax';

import { useEstimateInput } from '../hooks/use-worksheet';

// A save shows its own result first, and a burst of changes is scheduled once.
const SETTLING_MS = 400;

const NOT_ALLOWED = {
  title: 'Notifications are off',
  message: 'Allow them for this app in your phone’s settings, and then turn reminders on here.',
  confirmLabel: 'Open settings',
  harmless: true,
};

const NONE = { subscribe: () => () => {}, owner: () => null };

function useRemindersAreOn() {
  const { subscribe, owner } = reminders ?? NONE;
  return useSyncExternalStore(subscribe, owner) !== null;
}

function Schedule() {
  const input = useEstimateInput();
  const { userId } = useOpenSession().saved;
  const { toastError } = useFeedback();
  useEffect(() => {
    const schedule = () => reminders?.schedule(userId, paymentReminders(input)).catch(toastError);
    const timer = setTimeout(schedule, SETTLING_MS);
    return () => clearTimeout(timer);
  }, [input, userId, toastError]);
  return null;
}

/** Keeps the phone's reminders in step with the books, while they are on. */
export const ReminderKeeper = () => (useRemindersAreOn() ? <Schedule /> : null);

export function RemindersCard() {
  const isOn = useRemindersAreOn();
  const { userId } = useOpenSession().saved;
  const { confirm, toastError } = useFeedback();
  if (!reminders) return null;

  const { turnOn, turnOff } = reminders;
  async function ask() {
    if (!(await turnOn(userId)) && (await confirm(NOT_ALLOWED))) await Linking.openSettings();
  }

  return (
    <Card>
      <Toggle
        label="Remind me on this phone"
        hint="A week and a day before each tax payment that is still to pay"
        value={isOn}
        onChange={(wanted) => (wanted ? ask() : turnOff()).catch(toastError)}
      />
    </Card>
  );
}
