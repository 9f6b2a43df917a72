import { View } from 'react-native';

import { Card, Screen, Text } from '@/components/ui';

const PROMISES = {
  'Your data is not sold':
    'It is used for one thing: keeping your books. The app has no ads and no analytics.',
  'Where it is kept':
    'On the devices where you sign in, and on the one server that you sign in to. Whoever runs that server can reach what it stores. The app talks to no other.',
  'Receipts and statements':
    'They are read on your device. A receipt’s picture and its text are stored with your books; a statement file is not.',
  'Taking it with you':
    'Export all data gives you every row and receipt, on any plan and at any time.',
  Leaving:
    'Signing out removes your books from that device. Deleting your account signs out every device, and the server erases your rows and files within 30 days.',
};

export function PrivacyScreen() {
  return (
    <Screen eyebrow="Settings" title="Privacy" back="/settings" narrow>
      <Card form>
        {Object.entries(PROMISES).map(([title, promise]) => (
          <View key={title} className="gap-1">
            <Text variant="strong" level={2}>
              {title}
            </Text>
            <Text>{promise}</Text>
          </View>
        ))}
      </Card>
    </Screen>
  );
}
