/** Tells the operator why an entry point failed, without a stack trace. */
export function reportFatalError(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
