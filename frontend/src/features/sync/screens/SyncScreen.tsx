import { View } from 'react-native';

import {
  Button,
  Card,
  Divider,
  FigureLine,
  IconTile,
  Screen,
  Text,
  useFeedback,
} from '@/components/ui';
import { useOpenSession } from '@/providers/use-session';
import { formatCount } from '@bookkeeping/core/model';

import { AttentionList } from '../components/AttentionList';
import { UnkeptWorkNotice } from '../components/UnkeptWorkNotice';
import { useEngineStatus, useQueuedFiles } from '../hooks/use-sync-status';
import { useSyncSummary } from '../hooks/use-sync-summary';

export function SyncScreen() {
  const { saved, books, engine, media } = useOpenSession();
  const { toastError } = useFeedback();
  const { label, detail, icon, tone } = useSyncSummary();
  const { state, pending } = useEngineStatus();
  const files = useQueuedFiles();

  async function syncNow() {
    await books.retryRejected().catch(toastError);
    engine.wake();
    media.wake();
  }

  return (
    <Screen narrow back="/settings" eyebrow="Your devices" title="Sync">
      <Card>
        <View className="flex-row items-center gap-4">
          <IconTile large name={icon} tone={tone} />
          <View role="status" className="flex-1 gap-0.5">
            <Text variant="heading" level={2}>
              {label}
            </Text>
            <Text color="muted">{detail}</Text>
          </View>
        </View>
        <Divider />
        {pending > 0 && <FigureLine label="Changes waiting" value={formatCount(pending)} />}
        {files.length > 0 && <FigureLine label="Files waiting" value={formatCount(files.length)} />}
        <Text variant="hint">Syncing with {saved.server}</Text>
        <Button
          label="Sync now"
          icon="sync"
          variant="secondary"
          busy={state === 'syncing'}
          onPress={syncNow}
        />
      </Card>
      <UnkeptWorkNotice />
      <AttentionList />
    </Screen>
  );
}
