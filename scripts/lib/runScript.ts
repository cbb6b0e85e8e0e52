/** Runs a script's `main`; a failure prints one line and sets the exit code. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(`error: ${error.message}`);
    process.exitCode = 1;
  });
}
