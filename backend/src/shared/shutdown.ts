import type { Logger } from 'pino';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Runs `stop` once on SIGINT or SIGTERM, then exits the process. */
export function stopOnSignal(stop: () => Promise<void>, logger: Logger): void {
  let isStopping = false;

  function exitWithError(error: unknown): never {
    logger.error({ err: error }, 'Shutdown failed');
    process.exit(1);
  }

  function handleSignal(signal: NodeJS.Signals): void {
    // npm forwards the terminal's SIGINT, so the signal can arrive twice.
    if (isStopping) return;
    isStopping = true;

    logger.info({ signal }, 'Shutting down');
    const timeoutError = new Error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    setTimeout(exitWithError, SHUTDOWN_TIMEOUT_MS, timeoutError);
    stop().then(() => process.exit(0), exitWithError);
  }

  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
