const LONGEST_TASK_MS = 100;

/** A pause for long work: it lets the screen draw now and then, and ends the work once that is no longer wanted. */
export function breather(wanted: AbortSignal): () => Promise<void> | undefined {
  let since = performance.now();
  return () => {
    wanted.throwIfAborted();
    if (performance.now() - since < LONGEST_TASK_MS) return undefined;
    // A timer would be slowed to one a second in a hidden tab.
    return new Promise((resume) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = () => {
        port1.close();
        since = performance.now();
        resume();
      };
      port2.postMessage(null);
    });
  };
}
