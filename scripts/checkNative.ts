// Checks autolinking and Codegen. Requires neither the Android SDK nor Xcode.
import {existsSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../package.json';
import {
  ARTIFACTS_DIRECTORY,
  PROJECT_ROOT,
  runReactNativeCli,
} from './reactNativeCli';

type AutolinkingConfig = {
  dependencies: Record<string, {platforms: Record<string, object | null>}>;
};

const hasNativeCode = (packageName: string): boolean =>
  ['android', 'ios', 'apple'].some(directoryName =>
    existsSync(
      path.join(PROJECT_ROOT, 'node_modules', packageName, directoryName),
    ),
  );

const config: AutolinkingConfig = JSON.parse(runReactNativeCli('config'));
const nativePackages = Object.keys(dependencies).filter(hasNativeCode);

for (const platform of ['android', 'ios']) {
  const unlinkedPackages = nativePackages.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(
      `Not autolinked on ${platform}: ${unlinkedPackages.join(', ')}`,
    );
  }
  runReactNativeCli('codegen', {
    platform,
    outputPath: path.join(ARTIFACTS_DIRECTORY, 'codegen', platform),
  });
  console.log(
    `${platform}: ${nativePackages.length} native modules autolinked, Codegen passed`,
  );
}
