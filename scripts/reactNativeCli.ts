import {execFileSync} from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');
export const ARTIFACTS_DIRECTORY = path.join(PROJECT_ROOT, 'artifacts');

/** Returns the standard output. Throws when the exit status is not 0. */
export function runReactNativeCli(
  command: string,
  options: Record<string, string> = {},
): string {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return execFileSync(
    process.execPath,
    [require.resolve('react-native/cli.js'), command, ...optionArguments],
    {cwd: PROJECT_ROOT, encoding: 'utf8'},
  );
}
