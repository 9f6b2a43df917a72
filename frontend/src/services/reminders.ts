// Notifications that the phone schedules for itself. No push service is involved.
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import { serially } from '@bookkeeping/core/sync';
import type { Reminder } from '@bookkeeping/core/tax';

import { localTimeOn } from './clock';
import { Listeners } from './listeners';
import { preferences } from './preferences';

const OWNER = 'reminders-owner';
const CHANNEL = 'tax-payments';
const HOUR = 9;
const SHOWN = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

const listeners = new Listeners();
const step = serially();
const load = () => import('expo-notifications');

/** The user who turned reminders on. */
const owner = () => preferences.get(OWNER) || null;

function setOwner(userId: string) {
  preferences.set(OWNER, userId);
  listeners.notify();
}

async function turnOff() {
  if (!owner()) return;
  const notifications = await load();
  await notifications.cancelAllScheduledNotificationsAsync();
  await notifications.dismissAllNotificationsAsync();
  setOwner('');
}

/** Gives false when the phone's settings do not allow notifications. */
async function turnOn(userId: string) {
  const notifications = await load();
  if (Platform.OS === 'android') {
    const importance = notifications.AndroidImportance.DEFAULT;
    await notifications.setNotificationChannelAsync(CHANNEL, { name: 'Tax payments', importance });
  }
  const { granted } = await notifications.requestPermissionsAsync();
  if (granted) setOwner(userId);
  return granted;
}

/** Puts these in place of what was scheduled. */
async function schedule(userId: string, wanted: Reminder[]) {
  const notifications = await load();
  const { granted } = await notifications.getPermissionsAsync();
  if (!granted || owner() !== userId) return turnOff();

  // Without a handler, both phones drop a reminder that comes while the app is open.
  notifications.setNotificationHandler({ handleNotification: () => Promise.resolve(SHOWN) });
  await notifications.cancelAllScheduledNotificationsAsync();
  for (const { day, title, body } of wanted) {
    const date = localTimeOn(day, HOUR);
    // iOS refuses a time that has passed.
    if (date.getTime() <= Date.now()) continue;
    await notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: { type: notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    });
  }
}

/** Null where there are none. In Expo Go on Android, the library throws as it loads. */
export const reminders =
  Platform.OS === 'android' && isRunningInExpoGo()
    ? null
    : {
        owner,
        subscribe: listeners.add,
        turnOn: (userId: string) => step(() => turnOn(userId)),
        turnOff: () => step(turnOff),
        schedule: (userId: string, wanted: Reminder[]) => step(() => schedule(userId, wanted)),
      };
