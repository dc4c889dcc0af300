type CleanupAction = () => unknown;

/** Collects cleanup actions and runs them in reverse order. */
export class Teardown {
  private readonly actions: CleanupAction[] = [];

  add(action: CleanupAction): void {
    this.actions.unshift(action);
  }

  async run(): Promise<void> {
    for (const action of this.actions.splice(0)) {
      await action();
    }
  }
}
