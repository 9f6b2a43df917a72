import type { Option } from '@/components/ui';
import { sortClients } from '@bookkeeping/core/invoices';
import { live, type Client } from '@bookkeeping/core/model';

export const clientOptions = (clients: readonly Client[]): Option<string>[] =>
  sortClients(live(clients)).map(({ id, name }) => ({ value: id, label: name }));
