const UNREACHABLE = 'We could not reach the server. Check your connection and try again.';
const UNEXPECTED = 'Something went wrong. Please try again.';
/** The 4xx answers that say "not now" rather than "no". */
const TRY_LATER = [401, 408, 425, 429];

/** A failed request. Its message is fit to show to the user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  /** @param status The HTTP status, or null when no reply came. */
  constructor(
    readonly status: number | null,
    message = status === null ? UNREACHABLE : UNEXPECTED,
  ) {
    super(message);
  }

  get isNetwork() {
    return this.status === null;
  }

  /** The server understood and said no, so sending the same again cannot help. */
  get isRefusal() {
    return (
      this.status !== null && this.status >= 400 && this.status < 500 && !TRY_LATER.includes(this.status)
    );
  }
}

export const errorMessage = (error: unknown) => (error instanceof ApiError ? error.message : UNEXPECTED);
