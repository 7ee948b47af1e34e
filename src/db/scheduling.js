/**
 * Creates a function that runs asynchronous tasks one at a time, in call order.
 * @returns {<Result>(task: () => Promise<Result> | Result) => Promise<Result>}
 */
export const createMutex = () => {
  let lastTask = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
};

/**
 * Calls `processChunk` on consecutive slices of `items`. It yields to the event loop between
 * slices, so that touches and rendering are not blocked by long work.
 * @template Item
 * @param {Item[]} items
 * @param {number} chunkSize
 * @param {(chunk: Item[]) => Promise<unknown> | unknown} processChunk
 */
export const forEachChunk = async (items, chunkSize, processChunk) => {
  for (let start = 0; start < items.length; start += chunkSize) {
    if (start > 0) {
      await new Promise((resolve) => {
        // React Native suspends timers in the background; the work resumes in the foreground.
        setTimeout(resolve, 0);
      });
    }
    await processChunk(items.slice(start, start + chunkSize));
  }
};
