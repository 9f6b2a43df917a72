import { ActivityIndicator, View } from 'react-native';

import { Button, Card, Logo, Notice, ProgressBar, Text } from '@/components/ui';
import { SignOutButton } from '@/features/user-account';
import { useOpenSession } from '@/providers/use-session';
import { useColors } from '@/theme/use-theme';
import { countOf, formatCount } from '@bookkeeping/core/model';

import { useEngineStatus } from '../hooks/use-sync-status';

/** Fills the window until the books have arrived on this device for the first time. */
export function FirstDownload() {
  const { engine } = useOpenSession();
  const { download, error } = useEngineStatus();
  const { brand } = useColors();

  return (
    <View role="main" className="flex-1 items-center justify-center bg-page p-5">
      <View className="w-full max-w-[360px] gap-3">
        <View className="items-center gap-4">
          <Logo size={56} />
          <Text variant="heading" level={1}>
            Getting your books
          </Text>
        </View>
        {download && (
          <Card>
            <ProgressBar label="Download" share={download.received / download.total} />
            <Text variant="hint" tabular className="text-center">
              {formatCount(download.received)} of {countOf(download.total, 'record')}
            </Text>
          </Card>
        )}
        {!download && !error && <ActivityIndicator color={brand} aria-label="Loading" />}
        {error && (
          <>
            <Notice tone="negative" message={error} />
            <Button label="Try again" onPress={() => engine.wake()} />
            <SignOutButton />
          </>
        )}
      </View>
    </View>
  );
}
