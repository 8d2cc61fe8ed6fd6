// Builds and checks the release bundles. Requires neither the Android SDK nor Xcode.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {findBundleErrors, type ReleaseBundle} from './bundleRules';
import {
  ARTIFACTS_DIRECTORY,
  PROJECT_ROOT,
  runReactNativeCli,
} from './reactNativeCli';

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = require.resolve(
  `hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`,
);

function readModulePaths(sourceMapPath: string): string[] {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.map(source =>
    path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
  );
}

function buildBundle(platform: ReleaseBundle['platform']): ReleaseBundle {
  const outputDirectory = path.join(ARTIFACTS_DIRECTORY, 'bundles', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  mkdirSync(outputDirectory, {recursive: true});
  runReactNativeCli('bundle', {
    platform,
    dev: 'false',
    // As in the Gradle and Xcode builds, which leave minification to hermesc.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': outputDirectory,
  });
  execFileSync(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    '-output-source-map',
    bundlePath,
  ]);

  return {
    platform,
    modulePaths: readModulePaths(sourceMapPath),
    bytecodeBytes: statSync(bytecodePath).size,
  };
}

for (const platform of ['android', 'ios'] as const) {
  const bundle = buildBundle(platform);
  const megabytes = (bundle.bytecodeBytes / 1_000_000).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of bytecode, ${bundle.modulePaths.length} modules`,
  );
  for (const error of findBundleErrors(bundle)) {
    console.error(error);
    process.exitCode = 1;
  }
}
