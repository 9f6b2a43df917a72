// The local part of expo-notifications. It has nothing for push, so that any such call fails.
import { Platform } from 'react-native';

import { device } from '../device';
import { refuse } from './refuse';

const channels = new Set<string>();

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const getPermissionsAsync = async () => ({ granted: device.notificationsAllowed });
export const requestPermissionsAsync = getPermissionsAsync;
export const setNotificationChannelAsync = async (id) => void channels.add(id);
export const setNotificationHandler = (handler) => void (device.notificationHandler = handler);

export async function scheduleNotificationAsync({ content: { title, body }, trigger }) {
  const { type, date, channelId } = trigger;
  if (type !== 'date') refuse('ERR_TRIGGER', 'Without its type, a notification shows at once');
  if (Platform.OS === 'android' && !channels.has(channelId)) refuse('ERR_CHANNEL');
  // Android drops a time that has passed, and UNTimeIntervalNotificationTrigger raises on one.
  if (date > Date.now()) device.notifications.push({ date, title, body });
  else if (Platform.OS === 'ios') refuse('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
}

export const cancelAllScheduledNotificationsAsync = async () => void (device.notifications = []);
export const dismissAllNotificationsAsync = async () => {};
