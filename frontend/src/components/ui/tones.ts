import type { ColorName } from '@/theme/palette';

/** What a tinted thing says: information, money in, money out or trouble, a warning, nothing. */
export const TONES = {
  brand: { tint: 'bg-brand-tint', ink: 'brand-ink' },
  positive: { tint: 'bg-positive-tint', ink: 'positive' },
  negative: { tint: 'bg-negative-tint', ink: 'negative' },
  caution: { tint: 'bg-caution-tint', ink: 'caution-ink' },
  neutral: { tint: 'bg-sunken', ink: 'muted' },
} as const satisfies Record<string, { tint: string; ink: ColorName }>;

export type Tone = keyof typeof TONES;
