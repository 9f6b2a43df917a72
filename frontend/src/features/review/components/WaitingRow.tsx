import clsx from 'clsx';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Swipe, type Choice } from '@/components/Swipe';
import { Badge, Button, ListRow, Text } from '@/components/ui';
import { useShortcuts } from '@/services/keys';
import { useIsWide } from '@/theme/use-theme';
import type { LedgerRow } from '@bookkeeping/core/books';

import { amountProps, describeRows } from '../words';

interface NamedChoice extends Choice {
  /** Its accessible name, which says what it is about. */
  name: string;
}

/** Where the keys act. Once an arrow has moved it, the row that has it takes the focus too. */
export type Cursor = 'resting' | 'moved';

interface WaitingRowProps {
  title: string;
  rows: readonly [LedgerRow, ...LedgerRow[]];
  /** Without one, the row is a question. */
  suggestion?: string;
  notes: (string | false | null)[];
  isUnusual?: boolean;
  /** It counts toward the tax. */
  yes: NamedChoice | null;
  no: NamedChoice | null;
  other: NamedChoice;
  /** A choice that is worth making though there is a suggestion. */
  prompt?: NamedChoice | false;
  cursor?: Cursor;
  onOpen: () => void;
}

/** Money that waits for an answer: by button, swipe or key. */
export function WaitingRow(props: WaitingRowProps) {
  const { title, rows, suggestion, notes, isUnusual, yes, no, other, prompt, cursor } = props;
  const isWide = useIsWide();
  const row = useRef<View>(null);
  useEffect(() => {
    if (cursor === 'moved') row.current?.focus();
  }, [cursor]);
  useShortcuts(cursor ? { b: yes?.onPress, p: no?.onPress, o: other.onPress } : null);

  // On a phone, buttons under every suggestion would triple the list.
  const buttons = (isWide || !suggestion ? [prompt || yes, no, other] : [prompt]).filter(
    (choice) => !!choice,
  );

  return (
    <Swipe right={yes} left={no}>
      <View className="bg-card md:flex-row md:items-center">
        {cursor && <View className="absolute inset-y-0 left-0 z-10 w-1 bg-brand" />}
        <ListRow
          ref={row}
          className="md:flex-1"
          title={title}
          {...amountProps(rows)}
          footer={
            <>
              {suggestion && <Badge label={`${suggestion}?`} />}
              {isUnusual && <Badge tone="caution" label="Unusual amount" />}
              <Text variant="hint" className="shrink">
                {[describeRows(rows), ...notes].filter(Boolean).join(' · ')}
              </Text>
            </>
          }
          onPress={props.onOpen}
        />
        {buttons.length > 0 && (
          <View className="flex-row flex-wrap gap-2 px-4 pb-3 md:w-[340px] md:pl-2 md:pt-3">
            {buttons.map((choice) => (
              <Button
                key={choice.label}
                small
                variant={
                  choice === other
                    ? 'plain'
                    : suggestion && choice !== prompt
                      ? 'secondary'
                      : 'tinted'
                }
                className={clsx(choice !== other && 'grow basis-24')}
                label={choice.label}
                aria-label={choice.name}
                onPress={choice.onPress}
              />
            ))}
          </View>
        )}
      </View>
    </Swipe>
  );
}
