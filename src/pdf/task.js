import { unstable_LowPriority, unstable_scheduleCallback } from 'scheduler';
import { assertNotCancelled } from '../services/cancellation';

const TIME_SLICE_MS = 12;
const PROGRESS_INTERVAL_MS = 100;

/**
 * Resolves once pending events, timers and renders have run. React's scheduler continues at once if
 * there are none, whereas on Android setTimeout waits for the next frame and stops in the background.
 */
function yieldToEventLoop() {
  return new Promise(resolve => unstable_scheduleCallback(unstable_LowPriority, resolve));
}

/** Shares the JavaScript thread between long work and the interface, and carries its cancellation. */
export function createTask({ signal, onProgress } = {}) {
  let sliceEndTime = Date.now() + TIME_SLICE_MS;
  let nextReportTime = 0;

  async function yieldIfDue() {
    if (Date.now() >= sliceEndTime) {
      await yieldToEventLoop();
      sliceEndTime = Date.now() + TIME_SLICE_MS;
    }
    assertNotCancelled(signal);
  }

  /**
   * Visits items in order, including those that visitItem appends. An await is slow on Hermes, so
   * there is one only where visitItem returns a promise or the time slice has ended.
   */
  async function forEach(items, visitItem) {
    for (let index = 0; index < items.length; index++) {
      const result = visitItem(items[index], index);
      if (result?.then) {
        await result;
      }
      if (Date.now() >= sliceEndTime) {
        await yieldIfDue();
      }
    }
    assertNotCancelled(signal);
  }

  /** current and total count pages. Each report renders, so most are skipped. */
  function reportProgress(current, total) {
    if (onProgress && (current === total || Date.now() >= nextReportTime)) {
      nextReportTime = Date.now() + PROGRESS_INTERVAL_MS;
      onProgress({ current, total });
    }
  }

  return { forEach, yieldIfDue, reportProgress };
}
