import { OptionSheet } from '@/components/ui';
import { useBooks } from '@/hooks/use-books';
import { clientNamed, type NamedClient } from '@bookkeeping/core/books';

import { clientOptions } from '../client-options';

interface ClientPickerProps {
  title: string;
  /** Offers only the clients other than this one, and no new one. */
  besides?: string;
  onPick: (client: NamedClient) => unknown;
  onClose: () => void;
}

/** Chooses a client, or adds one by name. It is open for as long as it is mounted. */
export function ClientPicker({ title, besides, onPick, onClose }: ClientPickerProps) {
  const { clients } = useBooks('clients');
  return (
    <OptionSheet<string>
      label={title}
      options={clientOptions(clients).filter(({ value }) => value !== besides)}
      value={null}
      onChange={(id) => onPick({ id })}
      onAdd={besides ? undefined : (name) => onPick(clientNamed(clients, name))}
      onClose={onClose}
    />
  );
}
