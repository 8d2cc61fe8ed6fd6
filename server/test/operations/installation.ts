import {execFileSync} from 'node:child_process';
import {cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {afterAll, beforeAll} from 'vitest';
import packageJson from '../../package.json';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const DEPLOYED_PATHS = ['migrations', 'package.json', 'package-lock.json'];

function buildInstallation(directory) {
  execFileSync('npm', ['run', 'build', '--', `--outdir=${directory}/dist`], {
    cwd: SERVER_DIRECTORY,
    stdio: 'pipe',
  });
  for (const name of DEPLOYED_PATHS) {
    cpSync(path.join(SERVER_DIRECTORY, name), path.join(directory, name), {
      recursive: true,
    });
  }
  // Links stand in for `npm ci --omit=dev`, so an import of a development package fails.
  for (const name of Object.keys(packageJson.dependencies)) {
    const linkPath = path.join(directory, 'node_modules', name);
    mkdirSync(path.dirname(linkPath), {recursive: true});
    symlinkSync(path.join(SERVER_DIRECTORY, 'node_modules', name), linkPath);
  }
}

/** Returns a directory that holds only the deployed files while the tests of this file run. */
export function setUpInstallation() {
  const directory = mkdtempSync(path.join(tmpdir(), 'dinavaravu-server-'));
  beforeAll(() => buildInstallation(directory));
  afterAll(() => rmSync(directory, {recursive: true}));
  return directory;
}
