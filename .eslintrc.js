const DEV_IMPORTS = {group: ['**/dev/**'], message: 'Only dev/ and tests may import from dev/.'};
const FIREBASE_IMPORTS = {
  group: ['firebase/*', '@firebase/*', '!**/services/firebase/*', '!./firebase/*', '!../firebase/*'],
  message: 'In src/, only services/firebase may import the Firebase SDK.',
};
const UI_IMPORTS = {
  group: ['**/screens/**', '**/components/**', '**/navigation/**'],
  message: 'Imports point one way: screens, hooks and store, services, domain.',
};
const STATE_IMPORTS = {...UI_IMPORTS, group: ['**/store/**', '**/hooks/**']};
const PLATFORM_IMPORTS = {
  group: ['**/src/**', 'react', 'react-native*', 'firebase*'],
  message: 'domain/ is shared by the phone and the server, and imports neither.',
};

function restrictImports(files, patterns) {
  return {files, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'build/', 'functions/lib/', '!.eslintrc.js'],
  rules: {
    'no-empty': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      excludedFiles: ['__tests__/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: ['src/services/logger.ts'],
      rules: {'no-console': 'error'},
    },
    {files: ['__tests__/**'], env: {jest: true, node: true}, rules: {'jest/no-identical-title': 'error'}},
    restrictImports(['index.js', 'App.tsx', 'src/**'], [DEV_IMPORTS, FIREBASE_IMPORTS]),
    restrictImports(['src/store/**', 'src/hooks/**'], [DEV_IMPORTS, FIREBASE_IMPORTS, UI_IMPORTS]),
    restrictImports(['src/services/**'], [DEV_IMPORTS, FIREBASE_IMPORTS, UI_IMPORTS, STATE_IMPORTS]),
    restrictImports(['src/services/firebase/**'], [DEV_IMPORTS, UI_IMPORTS, STATE_IMPORTS]),
    restrictImports(['domain/**'], [DEV_IMPORTS, PLATFORM_IMPORTS]),
    restrictImports(['functions/**'], [DEV_IMPORTS]),
  ],
};
