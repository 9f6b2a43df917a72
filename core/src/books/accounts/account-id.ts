import { derivedId, nameKey } from '../../model';

/** Two devices that each import into an account of one name use the same account. */
export const accountIdOf = (name: string) => derivedId('account', nameKey(name));
