import { v4 } from 'uuid';

// Plain http on a local network has no crypto.randomUUID.
export const newId = (): string => v4();
