import { router, type Href } from 'expo-router';
import { View } from 'react-native';

import { Card, IconTile, Text, Touchable, type IconName, type Tone } from '@/components/ui';

const ACTIONS: { label: string; name: string; href: Href; icon: IconName; tone?: Tone }[] = [
  {
    label: 'Income',
    name: 'Add income',
    href: '/entries/new?type=income',
    icon: 'arrow-down',
    tone: 'positive',
  },
  {
    label: 'Expense',
    name: 'Add expense',
    href: '/entries/new?type=expense',
    icon: 'arrow-up',
    tone: 'negative',
  },
  { label: 'Scan', name: 'Scan a receipt', href: '/scan', icon: 'scan' },
  { label: 'Trip', name: 'Add trip', href: '/trips/new', icon: 'car-outline' },
  { label: 'Invoice', name: 'Add invoice', href: '/invoices/new', icon: 'document-text-outline' },
];

export function QuickAdd() {
  return (
    <Card flush>
      <View role="group" aria-label="Quick add" className="flex-row flex-wrap p-1.5">
        {ACTIONS.map(({ label, name, href, icon, tone }) => (
          <Touchable
            key={label}
            aria-label={name}
            onPress={() => router.push(href)}
            className="min-w-[20%] grow items-center gap-1.5 rounded-field py-2.5 hover:bg-page"
          >
            <IconTile name={icon} tone={tone} />
            <Text variant="caption" color="label">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}
