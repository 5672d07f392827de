const DEBOUNCE_MS = 500;
const RETRY_MS = 3000;

export interface SaveQueue {
  /** Replaces any write of the same name that is still waiting. */
  schedule(name: string, write: () => Promise<void>): void;
  /** Writes what is waiting now. Never rejects: a write that fails stays in the queue. */
  flush(): Promise<void>;
}

/** Debounced writes, one at a time, retried until they succeed. `onFailure` runs when a write first fails. */
export function createSaveQueue(onFailure: () => void): SaveQueue {
  const waiting = new Map<string, { write: () => Promise<void>; hasFailed?: boolean }>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = Promise.resolve();

  function flushIn(delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(flush, delay);
  }

  async function writeWaiting(): Promise<void> {
    for (const [name, job] of waiting) {
      try {
        await job.write();
        if (waiting.get(name) === job) waiting.delete(name);
      } catch {
        if (!job.hasFailed) onFailure();
        job.hasFailed = true;
        flushIn(RETRY_MS);
      }
    }
  }

  function flush(): Promise<void> {
    clearTimeout(timer);
    running = running.then(writeWaiting);
    return running;
  }

  return {
    flush,
    schedule(name, write) {
      waiting.set(name, { write });
      flushIn(DEBOUNCE_MS);
    },
  };
}
