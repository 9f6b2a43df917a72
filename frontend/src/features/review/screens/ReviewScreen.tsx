import { useMemo, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import {
  IconButton,
  ProgressBar,
  Screen,
  SearchBox,
  Segmented,
  Steady,
  Text,
} from '@/components/ui';
import { OpenQuestions } from '@/features/questions';
import { useVendors } from '@/hooks/use-vendors';
import { useShortcuts } from '@/services/keys';
import { searchGroups } from '@bookkeeping/core/books/suggestions';
import type { Vendors } from '@bookkeeping/core/books/vendors';
import { formatDollars } from '@bookkeeping/core/model';

import { AllFiled } from '../components/AllFiled';
import { FiledByRules } from '../components/FiledByRules';
import { OfficeQuestion } from '../components/OfficeQuestion';
import { StepButton } from '../components/StepButton';
import { TaxSoFar } from '../components/TaxSoFar';
import { WaitingList } from '../components/WaitingList';
import { usePass } from '../hooks/use-pass';
import { usePassProgress } from '../hooks/use-pass-progress';
import { itemsOf } from '../items';
import { STEP_WORDS } from '../steps';

const HEAD = { back: '/entries', eyebrow: 'Entries', title: 'To review' } as const;

export function ReviewScreen() {
  const vendors = useVendors();
  return vendors ? (
    <Pass vendors={vendors} />
  ) : (
    <Screen {...HEAD}>
      <ActivityIndicator aria-label="Loading" />
    </Screen>
  );
}

function Pass({ vendors }: { vendors: Vendors }) {
  const { books, groups, steps, step, goTo, skip } = usePass(vendors);
  const progress = usePassProgress(groups);
  const { waiting, sorted_cents, total_cents, worksheet } = progress;

  // A seventh tab would not fit a phone. Skipped matches come round again at the end.
  const tabs = steps.filter((one) => one !== 'matches');

  const [query, setQuery] = useState<string>();
  const isSearching = query !== undefined && waiting > 0;
  useShortcuts({ '/': () => setQuery('') });
  const [isOfficePutOff, putOffOffice] = useState(false);
  const asksOffice = worksheet.to_date.home_office.needs_share && !isOfficePutOff;
  const view = isSearching ? 'search' : asksOffice ? 'office' : (step ?? 'done');

  const items = useMemo(() => {
    const inView = isSearching
      ? searchGroups(groups, books.clients, query)
      : groups.filter((group) => group.step === step);
    return itemsOf(inView, books);
  }, [books, groups, step, isSearching, query]);

  // The key starts each step at the top of the page.
  return (
    <Steady watch={`${step} ${asksOffice} ${waiting}`} className="flex-1">
      <Screen
        key={view}
        {...HEAD}
        actions={
          waiting > 0 && (
            <IconButton
              variant="secondary"
              icon={isSearching ? 'close' : 'search'}
              label={isSearching ? 'Close the search' : 'Find a row'}
              onPress={() => setQuery(isSearching ? undefined : '')}
            />
          )
        }
        footer={
          view !== 'done' && (
            <View className="flex-row items-center gap-3">
              <TaxSoFar {...progress} />
              {view === step && <StepButton step={step} items={items} onSkip={skip} />}
            </View>
          )
        }
      >
        {waiting > 0 && (
          <View className="gap-1.5">
            <Text variant="label" tabular>
              {formatDollars(sorted_cents)} of {formatDollars(total_cents)} sorted
            </Text>
            <ProgressBar label="Money sorted" share={sorted_cents / total_cents} />
          </View>
        )}

        {view === step && (
          <>
            {step !== 'matches' && tabs.length > 1 && (
              <Segmented
                label="Steps"
                options={tabs.map((value) => ({ value, label: STEP_WORDS[value].label }))}
                value={step}
                onChange={goTo}
              />
            )}
            <View className="gap-1 pt-1">
              <Text variant="heading" level={2}>
                {STEP_WORDS[step].title}
              </Text>
              <Text color="muted">{STEP_WORDS[step].intro}</Text>
            </View>
            {step === 'matches' ? <OpenQuestions /> : <WaitingList items={items} />}
          </>
        )}
        {view === 'search' && (
          <>
            <SearchBox
              autoFocus
              label="Search the waiting rows"
              value={query}
              onChangeText={setQuery}
            />
            <WaitingList items={items} />
            {items.length === 0 && <Text color="muted">No waiting row matches “{query}”.</Text>}
          </>
        )}
        {view === 'office' && (
          <OfficeQuestion worksheet={worksheet} onLater={() => putOffOffice(true)} />
        )}
        {view === 'done' && <AllFiled {...progress} />}
        {(view === step || view === 'done') && <FiledByRules />}
      </Screen>
    </Steady>
  );
}
