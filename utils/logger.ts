/** Logs the error's name only: its message and fields can hold a learner's text. */
export function logFailure(operation: string, error: unknown): void {
  console.warn(`${operation} failed: ${error instanceof Error ? error.name : typeof error}`);
}
