/** A failure that the developer can correct, which is printed as one line without a stack trace. */
export class SetupError extends Error {}

/** Runs a script's `main` and exits with the code that it returns, or with 1 when it throws. */
export function runScript(main: () => Promise<number | void>): void {
  main().then(
    exitCode => process.exit(exitCode ?? 0),
    (error: unknown) => {
      console.error(error instanceof SetupError ? `Error: ${error.message}` : error);
      process.exit(1);
    },
  );
}
