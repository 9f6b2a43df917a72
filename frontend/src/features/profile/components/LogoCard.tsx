import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { View } from 'react-native';

import { Badge, Button, Card, Icon, Text, useFeedback } from '@/components/ui';
import { useMedia, useMediaPending, useMediaUri } from '@/providers/use-media';
import { pickPhoto } from '@/services/files';
import { scaleLogo } from '@/services/images';

export function LogoCard({
  logoKey,
  onChange,
}: {
  logoKey: string | null;
  onChange: (key: string | null) => void;
}) {
  const media = useMedia();
  const uri = useMediaUri(logoKey);
  const pending = useMediaPending(logoKey);
  const { toastError } = useFeedback();

  const upload = useMutation({
    networkMode: 'always',
    onError: toastError,
    async mutationFn(source: string) {
      const { bytes, type } = await scaleLogo(source);
      onChange(await media.add({ bytes, type }));
    },
  });

  async function chooseLogo() {
    const photo = await pickPhoto();
    if (photo) upload.mutate(photo.uri);
  }

  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <View className="h-20 w-20 items-center justify-center overflow-hidden rounded-row border border-line bg-page">
          {uri ? (
            <Image
              source={uri}
              accessibilityLabel="Your logo"
              contentFit="contain"
              style={{ width: 72, height: 72 }}
            />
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
              busy={upload.isPending}
              onPress={chooseLogo}
            />
            {logoKey && (
              <Button label="Remove" variant="plain" small onPress={() => onChange(null)} />
            )}
          </View>
        </View>
      </View>
    </Card>
  );
}
