import {findBundleErrors} from './bundleRules';

const bundle = {
  platform: 'android',
  modulePaths: ['index.js'],
  bytecodeBytes: 7_000_000,
};

test('accepts a bundle at the size limit', () => {
  expect(findBundleErrors(bundle)).toEqual([]);
});

test('rejects Android bytecode over the size limit', () => {
  expect(findBundleErrors({...bundle, bytecodeBytes: 7_000_001})).toEqual([
    expect.stringContaining('7000001 bytes'),
  ]);
});

test.each(['dev/fakes/billing.ts', 'node_modules/react-native-web/index.js'])(
  'rejects a bundle that contains %s',
  modulePath => {
    expect(findBundleErrors({...bundle, modulePaths: [modulePath]})).toEqual([
      expect.stringContaining(modulePath),
    ]);
  },
);

test('accepts a dev directory inside a package', () => {
  const modulePaths = ['node_modules/example/dev/index.js'];
  expect(findBundleErrors({...bundle, modulePaths})).toEqual([]);
});
