import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { Badge, Button, Card, Icon, Picture, Text, useFeedback } from '@/components/ui';
import { useMediaPending, useMediaUri } from '@/providers/use-media';
import { withKey, type NewPhoto } from '@/providers/use-new-photo';
import { pickPhoto } from '@/services/files';
import { scaleLogo } from '@/services/images';

interface LogoCardProps {
  logoKey: string | null;
  /** The logo that was chosen and is not saved yet. */
  chosen: NewPhoto | undefined;
  /** Gets nothing when the logo is removed. */
  onChange: (logo?: NewPhoto) => void;
}

export function LogoCard({ logoKey, chosen, onChange }: LogoCardProps) {
  const savedUri = useMediaUri(chosen ? null : logoKey);
  const uri = chosen?.uri ?? savedUri;
  const pending = useMediaPending(logoKey);
  const { toastError } = useFeedback();

  const choose = useMutation({
    onError: toastError,
    async mutationFn() {
      const picked = await pickPhoto();
      if (picked) onChange(withKey(await scaleLogo(picked.uri)));
    },
  });

  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <View className="h-20 w-20 items-center justify-center overflow-hidden rounded-row border border-line bg-page">
          {uri ? (
            <Picture uri={uri} accessibilityLabel="Your logo" style={{ width: 72, height: 72 }} />
          ) : (
            <Icon name="image-outline" size={28} color="faint" />
          )}
        </View>
        <View className="flex-1 items-start gap-1.5">
          <Text variant="label">Logo on your invoices</Text>
          {pending && <Badge label="Upload pending" />}
          <View className="flex-row flex-wrap gap-2">
            <Button
              label={logoKey ? 'Change logo' : 'Add a logo'}
              variant="tinted"
              small
              busy={choose.isPending}
              onPress={choose.mutate}
            />
            {logoKey && <Button label="Remove" variant="plain" small onPress={() => onChange()} />}
          </View>
        </View>
      </View>
    </Card>
  );
}
