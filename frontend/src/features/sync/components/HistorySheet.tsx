import { Fragment } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Badge, Button, Divider, Notice, Sheet, Text, useFeedback } from '@/components/ui';
import { useBooksStore } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { useColors } from '@/theme/use-theme';
import {
  KEPT_VERSIONS,
  restoreVersion,
  versionOf,
  type HistoryEvent,
  type HistoryTable,
  type SyncRow,
} from '@bookkeeping/core/sync';

import { labelOf, showValue, whenAndWhere } from '../field-words';
import { useHistory } from '../hooks/use-history';

const TITLES: Record<HistoryEvent['kind'], string> = {
  created: 'Created',
  earliest: 'Earliest version kept',
  edited: 'Edited',
  merged: 'Two edits combined',
  deleted: 'Deleted',
  restored: 'Brought back',
};

export interface HistoryProps {
  table: HistoryTable;
  id: string;
  /** For a row that can no longer be edited. */
  readOnly?: boolean;
  /** Closes the form that shows the row. */
  onRestored?: () => void;
}

export function HistorySheet(props: HistoryProps & { onClose: () => void }) {
  const { table, id, readOnly, onRestored, onClose } = props;
  const { current, events, error, refetch } = useHistory(table, id);
  const store = useBooksStore();
  const save = useSave();
  const { confirm } = useFeedback();
  const { brand } = useColors();

  async function restore(version: SyncRow) {
    const unsaved = onRestored ? ' Edits that you have not saved are dropped.' : '';
    const message = `The current version stays in the history.${unsaved}`;
    const question = { title: 'Restore this version?', message, confirmLabel: 'Restore' };
    const changes = (await confirm(question)) && restoreVersion(store, table, version);
    if (!changes || !(await save(changes, 'Version restored'))) return;
    onClose();
    onRestored?.();
  }

  function actionFor(version: SyncRow) {
    if (version === current) return <Badge label="Current" tone="brand" />;
    if (readOnly || !restoreVersion(store, table, version)) return null;
    return (
      <Button
        small
        variant="tinted"
        label="Restore"
        aria-label={`Restore the version of ${whenAndWhere(version)}`}
        onPress={() => restore(version)}
      />
    );
  }

  return (
    <Sheet title="History" onClose={onClose}>
      {error && (
        <Notice
          tone="negative"
          title="The history is kept on your server"
          message={error.message}
          action={{ label: 'Try again', onPress: () => refetch() }}
        />
      )}
      {!error && !events && <ActivityIndicator color={brand} aria-label="Loading" />}
      {events?.map((event) => (
        <Fragment key={versionOf(event.version)}>
          <View className="gap-2">
            <View className="flex-row items-center gap-3">
              <View className="flex-1 gap-0.5">
                <Text variant="strong">{TITLES[event.kind]}</Text>
                <Text variant="hint">{whenAndWhere(event.version)}</Text>
              </View>
              {actionFor(event.version)}
            </View>
            {event.changed.map((field) => (
              <Change key={field} field={field} event={event} />
            ))}
          </View>
          <Divider />
        </Fragment>
      ))}
      <Text variant="hint">
        The last {KEPT_VERSIONS} earlier versions are kept, each for a year.
      </Text>
    </Sheet>
  );
}

function Change({ field, event: { parent, version } }: { field: string; event: HistoryEvent }) {
  const store = useBooksStore();
  const [before, after] = [parent, version].map((row) => showValue(field, row?.[field], store));
  return (
    <View className="gap-0.5 rounded-field bg-sunken px-3 py-2">
      <Text variant="hint" color="label">
        {labelOf(field)}
      </Text>
      <Text variant="label" color="ink">
        {before === after ? 'Replaced' : after}
      </Text>
      {before !== after && (
        <Text variant="hint" color="label">
          Was: {before}
        </Text>
      )}
    </View>
  );
}
