import {destination, type Logger, pino} from 'pino';

const MAX_BUFFERED_BYTES = 1024 * 1024;

/** Logs to standard output. While that is a file on a full disk, lines are buffered, then dropped. */
export function createLogger(level: string): Logger {
  const output = destination({sync: true, maxLength: MAX_BUFFERED_BYTES});
  // An unhandled write error would stop the server, and there is nowhere left to report it.
  output.on('error', () => undefined);
  return pino({level}, output);
}
