import { isSameName } from './compare';
import { partyOf, type Party } from './party';
import { isLive, MAX_SPELLINGS, type Client } from '../../model';

/**
 * Finds the client whom a payer's name means: by their name or one of their other spellings, or
 * else by a likeness that no other client shares. An archived client is found only by the very name.
 */
export function clientFinder(clients: readonly Client[]): (payer: Party) => Client | undefined {
  const spellings = [...clients]
    .sort((a, b) => Number(isLive(b)) - Number(isLive(a)) || (a.id < b.id ? -1 : 1))
    .flatMap((client) =>
      [client.name, ...(client.aliases ?? [])].map((name) => ({ client, party: partyOf(name) })),
    );

  function find(payer: Party): Client | undefined {
    const exact = spellings.find(({ party }) => party.key === payer.key);
    if (exact || payer.kind === 'processor') return exact?.client;

    const [first, ...others] = spellings.filter(
      ({ client, party }) => isLive(client) && isSameName(party, payer),
    );
    return others.every(({ client }) => client === first?.client) ? first?.client : undefined;
  }

  const found = new Map<string, Client | undefined>([['', undefined]]);
  return (payer) => {
    if (!found.has(payer.key)) found.set(payer.key, find(payer));
    return found.get(payer.key);
  };
}

/** The client, who from now on is also found by these names. */
export function withSpelling<C extends Pick<Client, 'name' | 'aliases'>>(
  client: C,
  ...names: string[]
): C {
  const byKey = new Map([...(client.aliases ?? []), ...names].map((it) => [partyOf(it).key, it]));
  byKey.delete('');
  byKey.delete(partyOf(client.name).key);
  return { ...client, aliases: byKey.size ? [...byKey.values()].slice(-MAX_SPELLINGS) : null };
}
