import { useState } from 'react';

import { Button } from '@/components/ui';

/** The first of many items, and a button for more while there are any. */
export function usePaged<Item>(items: readonly Item[], noun: string, pageSize = 20) {
  const [count, setCount] = useState(pageSize);
  const more = items.length > count && (
    <Button small variant="plain" label={`Show more ${noun}`} onPress={() => setCount(count * 3)} />
  );
  return [items.slice(0, count), more] as const;
}
