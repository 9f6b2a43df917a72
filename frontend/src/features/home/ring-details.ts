import type { Href } from 'expo-router';

import type { HealthRings } from '@bookkeeping/core/planning';

export interface RingDetails {
  title: string;
  percent: number | null;
  donePercent?: number;
  meaning: string;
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
      'How much of the estimated tax you have paid (dark) or planned to set aside (pale). Planned money has not reached the IRS.',
    whenEmpty: 'No tax is estimated yet.',
    lines: [
      ['Paid to the IRS', taxCover.paid_cents],
      ['Planned in your taxes bucket', taxCover.planned_cents],
      ['Estimate through the next payment', taxCover.whole_cents],
    ],
    link: { label: 'Open Taxes', href: '/taxes' },
  },
];
