import { loadVendors } from '@bookkeeping/core/books/vendors';

import { loadable } from './loadable';

/** What is known of vendors, once it has loaded. */
export const useVendors = loadable(loadVendors).useLoaded;
