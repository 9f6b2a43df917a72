import { calendarOf, DEFAULT_TIME_ZONE, live, type PushStep, type Refusal } from '../model';
import { FUTURE_PAYMENT } from './payment-form';

/** Refuses to give a tax payment a date that has not come. One that has such a date may keep it. */
export const paymentDatesStep: PushStep = {
  async refuse(created, books, edited) {
    // A day that has begun in UTC is let through, for someone who is east of home.
    const ahead = live([...created.tax_payments, ...edited.tax_payments]).filter(
      ({ date }) => date > books.now.slice(0, 10),
    );
    if (ahead.length === 0) return [];

    const profile = await books.find('profiles', books.userId);
    const today = calendarOf(profile?.time_zone ?? DEFAULT_TIME_ZONE)(Date.parse(books.now));
    const refusals: Refusal[] = [];
    for (const { id, date } of ahead) {
      const stored = await books.find('tax_payments', id);
      if (date > today && date !== stored?.date) {
        refusals.push({ table: 'tax_payments', id, reason: FUTURE_PAYMENT });
      }
    }
    return refusals;
  },
};
