import { usePathname, type Href } from 'expo-router';

import type { IconName } from '@/components/ui';

export interface Section {
  href: Href & string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

export const MAIN_SECTIONS: Section[] = [
  { href: '/', label: 'Home', icon: 'home-outline', activeIcon: 'home' },
  { href: '/entries', label: 'Entries', icon: 'list-outline', activeIcon: 'list' },
  {
    href: '/invoices',
    label: 'Invoices',
    icon: 'document-text-outline',
    activeIcon: 'document-text',
  },
  { href: '/taxes', label: 'Taxes', icon: 'calculator-outline', activeIcon: 'calculator' },
];

export const MORE: Section = {
  href: '/more',
  label: 'More',
  icon: 'grid-outline',
  activeIcon: 'grid',
};

export const MORE_SECTIONS: (Section & { summary: string })[] = [
  {
    href: '/trips',
    label: 'Trips',
    summary: 'Business miles and their deduction',
    icon: 'car-outline',
    activeIcon: 'car',
  },
  {
    href: '/clients',
    label: 'Clients',
    summary: 'Who paid you, and who owes you a 1099',
    icon: 'people-outline',
    activeIcon: 'people',
  },
  {
    href: '/planner',
    label: 'Planner',
    summary: 'Income goals and this month’s buckets',
    icon: 'flag-outline',
    activeIcon: 'flag',
  },
  {
    href: '/reports',
    label: 'Reports',
    summary: 'Profit and loss, deductions, mileage',
    icon: 'bar-chart-outline',
    activeIcon: 'bar-chart',
  },
  {
    href: '/settings',
    label: 'Settings',
    summary: 'Profile, categories, plan and your data',
    icon: 'settings-outline',
    activeIcon: 'settings',
  },
];

/** The one of `sections` that the open screen belongs to. */
export function useOpenSection(sections: Section[]): Section | undefined {
  const [, firstSegment] = usePathname().split('/');
  return sections.find(({ href }) => href === `/${firstSegment}`);
}
