import { useState } from 'react';

import { Button, Card, Text } from '@/components/ui';
import type { Part } from '@bookkeeping/core/books/batch';

import { AccountNameField } from './AccountNameField';
import type { Batch } from '../hooks/use-batch';

/** Asks once for all the files that have this part's layout. */
export function ProcessorQuestion({ batch, part: { file } }: { batch: Batch; part: Part }) {
  const [name, setName] = useState('');
  const alike = batch.unnamed.filter((other) => other.file.content.layout === file.content.layout);

  return (
    <Card form>
      <Text variant="heading" level={2}>
        Which payment service is {file.name} from?
      </Text>
      <AccountNameField
        label="Its name"
        hint="Write it as your bank’s statement does, so that its payouts count once."
        files={batch.files}
        value={name}
        onChange={setName}
      />
      <Button
        label="Continue"
        disabled={!name.trim()}
        onPress={() =>
          batch.rename(
            alike.map(({ id }) => id),
            name,
          )
        }
      />
    </Card>
  );
}
