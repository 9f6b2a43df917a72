import { MS_PER_DAY, type Profile } from '../model';

export const TRIAL_DAYS = 14;

export type Access = { plan: 'pro' } | { plan: 'trial'; daysLeft: number } | { plan: 'free' };

export function accessAt(profile: Profile, instant: string): Access {
  const at = Date.parse(instant);
  if (profile.pro_active && (!profile.pro_expires_at || at < Date.parse(profile.pro_expires_at))) {
    return { plan: 'pro' };
  }
  // The trial starts when the profile reaches the server, so until then none of it is used up.
  const elapsed = at - Date.parse(profile.trial_started_at ?? instant);
  const daysLeft = TRIAL_DAYS - Math.floor(Math.max(elapsed, 0) / MS_PER_DAY);
  return daysLeft > 0 ? { plan: 'trial', daysLeft } : { plan: 'free' };
}

/** New trips, invoice import and unlimited invoices: on the trial or with Pro. */
export const hasProFeatures = (profile: Profile, instant: string) =>
  accessAt(profile, instant).plan !== 'free';
