/** Runs a command's main function, then exits. A failure is reported by its message alone. */
export function runCommand(main: () => Promise<void>): void {
  main().then(
    () => process.exit(),
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
}
