export interface CrashReporter {
  /** Applies the user's choice now and at later starts. */
  setEnabled(isEnabled: boolean): void;
  /** For errors that an error boundary caught. Uncaught errors are reported without a call. */
  reportError(error: Error): void;
}
