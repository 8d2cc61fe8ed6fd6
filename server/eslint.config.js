import typescriptEslint from 'typescript-eslint';

export default typescriptEslint.config(
  {ignores: ['dist']},
  typescriptEslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^[./]+/(dev|test)/',
              message: 'Production code does not import dev/ or test/.',
            },
          ],
        },
      ],
    },
  },
);
