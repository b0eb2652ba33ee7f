function getErrorCode(error: unknown): string {
  if (!(error instanceof Error)) {
    return typeof error;
  }
  return 'code' in error ? String(error.code) : error.name;
}

/**
 * Logs a handled failure. Only the error's code or class is logged, because a library's message
 * can quote a record. `description` must hold no name, address or coordinate.
 */
export function logError(description: string, error: unknown): void {
  console.info(`${description}: error=${getErrorCode(error)}`);
}
