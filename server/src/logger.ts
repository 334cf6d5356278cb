import { pino, type DestinationStream, type Logger } from 'pino';

const LOGGED_ERROR_PROPERTIES = ['code', 'constraint', 'status', 'responseCode'];

/**
 * Describes an error by an allowlist. `message` is left out because database errors quote bound
 * parameters, JSON errors quote the body, and SMTP errors quote the address.
 */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    ...Object.fromEntries(Object.entries(error).filter(([name]) => LOGGED_ERROR_PROPERTIES.includes(name))),
    stackFrames: getStackFrames(error),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

function getStackFrames({ stack = '', message }: Error): string[] {
  // `stack` starts with `message`, whose lines may look like frames.
  const messageLineCount = message.split('\n').length;
  return stack
    .split('\n')
    .slice(messageLineCount)
    .filter(line => line.startsWith('    at '))
    .map(line => line.trim());
}

/** Log a failure as `logger.error({ error }, 'Fixed message')`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError, err: serializeError } }, destination);
}
