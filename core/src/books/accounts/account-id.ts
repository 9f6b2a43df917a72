import { derivedId } from '../../model';
import { nameKey } from '../payees';

/** Two devices that each import into an account of one name use the same account. */
export const accountIdOf = (name: string) => derivedId('account', nameKey(name));
