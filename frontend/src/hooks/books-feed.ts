import { createContext } from 'react';

import { Listeners } from '@/services/listeners';
import type { BooksStore } from '@bookkeeping/core/sync';

/** Passes the books' changes on to one screen, which keeps what it has while the feed is paused. */
export class BooksFeed extends Listeners {
  isPaused = false;

  /** Lets whatever renders from now on read the books as they are. */
  resume() {
    this.isPaused = false;
  }

  /** Catches up, and follows the store until the returned function is called. */
  follow(store: BooksStore): () => void {
    this.resume();
    this.notify();
    const unsubscribe = store.subscribe(() => this.notify());
    return () => {
      this.isPaused = true;
      unsubscribe();
    };
  }
}

/** Without a feed, a screen follows the store itself. */
export const BooksFeedContext = createContext<BooksFeed | null>(null);
