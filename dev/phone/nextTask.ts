const { setImmediate } = globalThis;

/** Resolves once every pending promise callback has run. Uses no timer, which browsers slow down. */
export function nextTask(): Promise<void> {
  return new Promise((resolve) => {
    if (setImmediate) return void setImmediate(resolve);
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}
