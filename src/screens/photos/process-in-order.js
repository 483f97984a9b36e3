import { assertNotCancelled } from '../../services/cancellation';

/** Resolves with the results of processItem, which runs on one item at a time. */
export async function processInOrder(items, { signal, onProgress }, processItem) {
  const results = [];
  for (const item of items) {
    assertNotCancelled(signal);
    if (items.length > 1) {
      onProgress({ current: results.length + 1, total: items.length });
    }
    results.push(await processItem(item));
  }
  return results;
}
