const reactNativeConfig = require('@react-native/eslint-config/flat');
const typescriptEslint = require('typescript-eslint');

const NATIVE_IO_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-fs',
  'react-native-geolocation-service',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-mmkv',
  'react-native-permissions',
  'react-native-share',
];

/** Forbids `files` to import from the named directories of this project. */
const restrictImports = (
  files,
  directoryNames,
  libraryNames = NATIVE_IO_LIBRARIES,
) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths: [
          ...libraryNames.map(name => ({
            name,
            message: 'Only src/services/native imports native I/O libraries.',
          })),
          {
            name: 'lucide-react-native',
            allowTypeImports: true,
            message: 'Import each icon from lucide-react-native/icons/<name>.',
          },
        ],
        patterns: [
          {
            regex: `^[./]+/(${['dev', 'server', ...directoryNames].join('|')})/(?!types$)`,
            message:
              'Imports run one way: navigation, screens, components, features, store, api, services, domain.',
          },
          {
            regex: '/services/native/',
            message: 'Only an entry point chooses service implementations.',
          },
        ],
      },
    ],
  },
});

const UI_LAYERS = ['navigation', 'screens', 'components'];

module.exports = typescriptEslint.config(
  {ignores: ['android', 'ios', 'server', 'artifacts', 'src/api/schema.d.ts']},
  reactNativeConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      'react-native/no-unused-styles': 'error',
      'react-native/no-color-literals': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['App.tsx', '{src,packages,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])',
          message: 'React Native renders a string only inside Text.',
        },
      ],
    },
  },
  restrictImports(['App.tsx', 'src/**'], []),
  restrictImports(['src/screens/**'], ['navigation']),
  restrictImports(['src/components/**'], ['navigation', 'screens']),
  restrictImports(['src/{features,hooks}/**'], UI_LAYERS),
  restrictImports(['src/store/**'], [...UI_LAYERS, 'features']),
  restrictImports(
    ['src/{api,services,theme,utils}/**'],
    [...UI_LAYERS, 'features', 'store'],
  ),
  restrictImports(
    ['src/services/native/**'],
    [...UI_LAYERS, 'features', 'store'],
    [],
  ),
  restrictImports(['packages/**'], ['src']),
);
