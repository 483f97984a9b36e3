import { AppError } from '../services/app-error';

export function wrapNativeError(code, cause) {
  return new AppError(code, cause.message, { cause });
}

/** Returns a rejection handler that throws the native error as an AppError with code. */
export function rethrowWithCode(code) {
  return cause => {
    throw wrapNativeError(code, cause);
  };
}
