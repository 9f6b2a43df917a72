import { useEffect, useState } from 'react';

import { loadVendors, type Vendors } from '@bookkeeping/core/books/vendors';

/** What is known of vendors, once it has loaded. A failure goes to the error screen, as a lazy part's does. */
export function useVendors(): Vendors | undefined {
  const [loaded, setLoaded] = useState<{ vendors?: Vendors; error?: unknown }>({});
  useEffect(() => {
    loadVendors().then(
      (vendors) => setLoaded({ vendors }),
      (error: unknown) => setLoaded({ error }),
    );
  }, []);
  if (loaded.error) throw loaded.error;
  return loaded.vendors;
}
