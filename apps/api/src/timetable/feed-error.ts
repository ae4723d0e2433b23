/** The reason why a timetable feed was refused. */
export class FeedError extends Error {
  override name = 'FeedError';
}

/** Returns the message of `error`, followed by those of its causes. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}
