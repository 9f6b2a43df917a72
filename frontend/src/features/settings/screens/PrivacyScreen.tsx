import { Card, Point, Screen, type PointProps } from '@/components/ui';

const PROMISES: PointProps[] = [
  {
    icon: 'shield-checkmark-outline',
    title: 'Your data is not sold',
    message: 'It is used for one thing: keeping your books. The app has no ads and no analytics.',
  },
  {
    icon: 'server-outline',
    title: 'Where it is kept',
    message:
      'On the devices where you sign in, and on the one server that you sign in to. Whoever runs that server can reach what it stores. The app talks to no other.',
  },
  {
    icon: 'receipt-outline',
    title: 'Receipts and statements',
    message:
      'They are read on your device. A receipt’s picture and its text are stored with your books; a statement file is not.',
  },
  {
    icon: 'download-outline',
    title: 'Taking it with you',
    message: 'Export all data gives you every row and receipt, on any plan and at any time.',
  },
  {
    icon: 'log-out-outline',
    title: 'Leaving',
    message:
      'Signing out removes your books from that device. Deleting your account signs out every device, and the server erases your rows and files within 30 days.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen eyebrow="Settings" title="Privacy" back="/settings" narrow>
      <Card form>
        {PROMISES.map((promise) => (
          <Point key={promise.title} {...promise} />
        ))}
      </Card>
    </Screen>
  );
}
