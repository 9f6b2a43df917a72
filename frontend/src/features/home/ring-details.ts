import type { Href } from 'expo-router';

import { formatDollars } from '@bookkeeping/core/model';
import type { HealthRings } from '@bookkeeping/core/planning';

export interface RingDetails {
  title: string;
  percent: number | null;
  donePercent?: number;
  meaning: string;
  /** Stands beside the ring. */
  warning?: string;
  /** Why the ring has no value. */
  whenEmpty: string;
  lines: [label: string, cents: number][];
  link: { label: string; href: Href };
}

export const ringDetails = ({ pace, margin, taxCover }: HealthRings): RingDetails[] => [
  {
    title: 'Pace',
    percent: pace.percent,
    meaning: 'Your income, against the part of your yearly goal that should be earned by now.',
    whenEmpty: 'Set a yearly goal to see your pace.',
    lines: [
      ['Income so far', pace.part_cents],
      ['Goal so far', pace.whole_cents],
    ],
    link: { label: 'Open Planner', href: '/planner' },
  },
  {
    title: 'Margin',
    percent: margin.percent,
    meaning: 'How much of your income is left after deductions.',
    whenEmpty: 'Add income to see your margin.',
    lines: [
      ['Net profit', margin.part_cents],
      ['Income', margin.whole_cents],
    ],
    link: { label: 'Open Reports', href: '/reports' },
  },
  {
    title: 'Tax cover',
    percent: taxCover.percent,
    donePercent: taxCover.paid_percent,
    meaning:
      'How much of the estimated tax you have paid (dark) or should still have in your taxes bucket (pale). That money is not paid yet.',
    warning: taxCover.late_cents > 0 ? `${formatDollars(taxCover.late_cents)} is late` : undefined,
    whenEmpty: 'No tax is estimated yet.',
    lines: [
      ['Paid', taxCover.paid_cents],
      ['Your taxes bucket, less payments', taxCover.planned_cents],
      ['Estimate through the next payment', taxCover.whole_cents],
    ],
    link: { label: 'Open Taxes', href: '/taxes' },
  },
];
