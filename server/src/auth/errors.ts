import { ApiError } from '../http/errors.js';

/** Not a 401, which tells the app that its session has ended. */
export class InvalidSignInError extends ApiError {
  constructor(message: string) {
    super(400, 'invalid_sign_in', message);
  }
}

/** An outside service is switched off, slow or failing. */
export class ProviderUnavailableError extends ApiError {
  constructor(code: string, message: string, cause?: unknown) {
    super(503, code, message);
    this.cause = cause;
  }
}
