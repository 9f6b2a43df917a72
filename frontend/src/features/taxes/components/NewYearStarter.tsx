import { useEffect, useRef } from 'react';

import { useSave } from '@/hooks/use-save';
import { yearOf } from '@bookkeeping/core/model';
import { newYearChanges } from '@bookkeeping/core/tax';

import { useEstimateInput } from '../hooks/use-worksheet';

/** Gives a new year its household, as the app opens in it or stays open into it. */
export function NewYearStarter() {
  const input = useEstimateInput();
  const save = useSave();
  const lastSeen = useRef<number>(undefined);

  useEffect(() => {
    const year = yearOf(input.on);
    if (year === lastSeen.current) return;
    lastSeen.current = year;
    const changes = newYearChanges(input);
    if (changes) void save(changes);
  }, [input, save]);
  return null;
}
