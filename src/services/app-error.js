/**
 * A failure that the app can explain to the user. `code` selects the user's message in the
 * `errors` translations; `message` is for developers.
 */
export class AppError extends Error {
  constructor(code, message, { cause } = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.cause = cause;
  }
}
