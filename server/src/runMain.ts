import { ConfigError } from './errors';

/** Runs an entry point. A `ConfigError` is printed without a stack trace. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  });
}
