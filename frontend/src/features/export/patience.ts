/** Waiting for a server that may hang, until someone gives up on it. */
export class Patience {
  isOver = false;
  private readonly waiting = new Set<() => void>();

  /** Rejects once patience is over. `Promise.race` would hold on to every result until then. */
  wait<Result>(start: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const giveUp = () => reject(new Error('The server did not answer.'));
      if (this.isOver) return giveUp();
      this.waiting.add(giveUp);
      void start()
        .then(resolve, reject)
        .finally(() => this.waiting.delete(giveUp));
    });
  }

  end = () => {
    this.isOver = true;
    for (const giveUp of this.waiting) giveUp();
  };
}
