export { OverdueNotice, StuckRepeatsNotice } from './components/AttentionNotices';
export { STANDING_TONES } from './components/StandingBadge';
