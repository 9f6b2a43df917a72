/** A browser cannot schedule a notification without a push service. */
export const reminders = null;
