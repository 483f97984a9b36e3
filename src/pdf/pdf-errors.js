import { AppError } from '../services/app-error';

const MEGABYTE = 1024 * 1024;
const MAX_NESTING_DEPTH = 100;

const LIMITS = {
  fileSize: 150 * MEGABYTE,
  decodedSize: 200 * MEGABYTE,
  objectCount: 1_000_000,
  pageCount: 5000,
  widgetCount: 20_000,
};

export function createDamagedError(message, cause) {
  return new AppError('damaged-pdf', message, { cause });
}

export function assertWithinLimit(limitName, value) {
  if (value > LIMITS[limitName]) {
    throw new AppError('pdf-too-large', `${limitName} ${value} exceeds ${LIMITS[limitName]}`);
  }
}

export function assertNestingDepth(structureName, depth) {
  if (depth > MAX_NESTING_DEPTH) {
    throw createDamagedError(`${structureName} is cyclic or deeper than ${MAX_NESTING_DEPTH}`);
  }
}

/** Limits, cycles, cancellation and file failures are final. Other errors are syntax errors. */
export function rethrowAppError(error) {
  if (error instanceof AppError) {
    throw error;
  }
}

/** Rethrows error with a code: 'damaged-pdf' unless it has its own. */
export function rethrowWithCode(error) {
  rethrowAppError(error);
  throw createDamagedError(error.message, error);
}

/** Returns the result of parse, or undefined after a syntax error. */
export function tryParse(parse) {
  try {
    return parse();
  } catch (error) {
    rethrowAppError(error);
    return undefined;
  }
}
