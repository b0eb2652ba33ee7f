const DEV_IMPORTS = {group: ['**/dev/**'], message: 'Only dev/ and tests may import from dev/.'};
const FIREBASE_IMPORTS = {
  group: [
    'firebase/*',
    '@firebase/*',
    '!**/services/firebase/*',
    '!./firebase/*',
    '!../firebase/*',
  ],
  message: 'In src/, only services/firebase may import the Firebase SDK.',
};
const UI_IMPORTS = {
  group: ['**/screens/**', '**/components/**', '**/navigation/**'],
  message: 'Imports point one way: screens, hooks and store, services, domain.',
};
const SCREEN_IMPORTS = {...UI_IMPORTS, group: ['**/screens/**']};
const STORE_IMPORTS = {...UI_IMPORTS, group: ['**/store/**']};
const HOOK_IMPORTS = {...UI_IMPORTS, group: ['**/hooks/**']};
const THEME_IMPORTS = {...UI_IMPORTS, group: ['**/theme']};
const I18N_IMPORTS = {...UI_IMPORTS, group: ['**/i18n', 'i18next']};
const REACT_IMPORTS = {
  group: ['/react', '/react-*', '/@react-*'],
  message: 'The store and the services run without React. Device APIs belong in services/device.',
};
const TEST_IMPORTS = {group: ['**/__tests__/**'], message: 'Only tests may import test code.'};
const SERVER_IMPORTS = {
  group: ['**/functions/**'],
  message: 'Code that the phone shares with the server belongs in domain/.',
};
const PHONE_IMPORTS = {...SERVER_IMPORTS, group: ['**/src/**']};
const DOMAIN_PACKAGE_IMPORTS = {
  // The patterns have .gitignore syntax: every first path segment, except the negated ones.
  group: ['/*', '!/.', '!/..', '!/zod', '!/geolib', '!/moment-timezone'],
  message: 'domain/ may import no package except zod, geolib and moment-timezone.',
};

const SOURCE_RESTRICTIONS = [DEV_IMPORTS, TEST_IMPORTS];
const APP_RESTRICTIONS = [...SOURCE_RESTRICTIONS, SERVER_IMPORTS];
const SERVICE_RESTRICTIONS = [...APP_RESTRICTIONS, UI_IMPORTS, STORE_IMPORTS, HOOK_IMPORTS];

/** The last override that matches a file replaces the patterns of the earlier ones. */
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
      // React Native installs its URL class as a global and does not export it.
      files: ['__tests__/device/reactNativeUrl.test.ts'],
      rules: {'@react-native/no-deep-imports': 'off'},
    },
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
    {
      files: ['__tests__/**'],
      env: {jest: true, node: true},
      rules: {'jest/no-identical-title': 'error'},
    },
    restrictImports(['index.js', 'App.tsx', 'src/**'], [...APP_RESTRICTIONS, FIREBASE_IMPORTS]),
    restrictImports(
      ['src/components/**', 'src/i18n/**'],
      [...APP_RESTRICTIONS, FIREBASE_IMPORTS, SCREEN_IMPORTS],
    ),
    restrictImports(['src/hooks/**'], [...APP_RESTRICTIONS, FIREBASE_IMPORTS, UI_IMPORTS]),
    restrictImports(
      ['src/store/**'],
      [
        ...APP_RESTRICTIONS,
        FIREBASE_IMPORTS,
        UI_IMPORTS,
        HOOK_IMPORTS,
        THEME_IMPORTS,
        REACT_IMPORTS,
      ],
    ),
    restrictImports(
      ['src/services/**'],
      [...SERVICE_RESTRICTIONS, FIREBASE_IMPORTS, REACT_IMPORTS, I18N_IMPORTS],
    ),
    restrictImports(
      ['src/services/device/**', 'src/services/appServices.ts'],
      [...SERVICE_RESTRICTIONS, FIREBASE_IMPORTS],
    ),
    restrictImports(['src/services/firebase/**'], SERVICE_RESTRICTIONS),
    restrictImports(
      ['domain/**'],
      [...SOURCE_RESTRICTIONS, PHONE_IMPORTS, SERVER_IMPORTS, DOMAIN_PACKAGE_IMPORTS],
    ),
    restrictImports(['functions/**'], [...SOURCE_RESTRICTIONS, PHONE_IMPORTS]),
  ],
};
