import { AppError } from './app-error';

/** Throws 'cancelled' if signal, an optional AbortSignal, has aborted. */
export function assertNotCancelled(signal) {
  if (signal?.aborted) {
    throw new AppError('cancelled', 'signal is aborted');
  }
}
