export type ReleaseBundle = {
  platform: 'android' | 'ios';
  /** Relative to the project root, with `/` as the separator. */
  modulePaths: string[];
  bytecodeBytes: number;
};

const MAX_ANDROID_BYTECODE_BYTES = 7_000_000;

const isDevelopmentModule = (modulePath: string): boolean =>
  modulePath.startsWith('dev/') ||
  modulePath.includes('node_modules/react-native-web/');

export function findBundleErrors({
  platform,
  modulePaths,
  bytecodeBytes,
}: ReleaseBundle): string[] {
  const errors = modulePaths
    .filter(isDevelopmentModule)
    .map(modulePath => `The ${platform} bundle contains ${modulePath}.`);
  if (platform === 'android' && bytecodeBytes > MAX_ANDROID_BYTECODE_BYTES) {
    errors.push(
      `The android bytecode is ${bytecodeBytes} bytes; the limit is ${MAX_ANDROID_BYTECODE_BYTES}.`,
    );
  }
  return errors;
}
