import reactNative from '@react-native/eslint-config/flat';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import typescript from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'test/!(stack)/**'];
const RUNS_ON_HERMES = ['frontend/**', 'domain/**', 'dev/phone/**', 'dev/standIns/**'];

const screens = readdirSync(new URL('frontend/src/screens', import.meta.url));

const zones = [
  {
    target: ['frontend', 'domain', 'functions'],
    from: ['dev', 'test', 'scripts'],
    message: 'Nothing that ships imports development code.',
  },
  { target: 'domain', from: ['frontend', 'functions'], message: 'domain/ stands alone.' },
  { target: 'frontend', from: 'functions', message: 'Share it through domain/.' },
  { target: 'functions', from: 'frontend', message: 'Share it through domain/.' },
  { target: 'frontend/src/shared', from: 'frontend/src/screens', message: 'Move it to shared/.' },
  {
    target: ['App.tsx', 'navigation', 'screens', 'shared'].map(part => `frontend/src/${part}`),
    from: 'frontend/src/native',
    message: 'Phone adapters reach the app as ports, from an entry point.',
  },
  ...screens.map(screen => ({
    target: `frontend/src/screens/${screen}`,
    from: 'frontend/src/screens',
    except: [screen],
    message: 'A screen never imports another. Move the thing to shared/.',
  })),
];

const firebase = {
  group: ['firebase/*'],
  allowTypeImports: true,
  message: 'Only services and entry points talk to Firebase.',
};
const phoneOnly = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@dr.pogodin/react-native-fs',
    '@invertase/react-native-apple-authentication',
    '@react-native-camera-roll/camera-roll',
    '@react-native-community/datetimepicker',
    '@react-native-community/image-editor',
    '@react-native-documents/picker',
    '@react-native-google-signin/google-signin',
    'react-native-get-random-values',
    'react-native-image-picker',
    'react-native-modal-datetime-picker',
  ],
  message: 'Phone-only libraries belong in native/, behind a port.',
};
const iconBarrel = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'The barrel adds 1.9 MB. Import lucide-react-native/icons/<name>.',
};
const frameworks = {
  regex: '^(@?react|@?firebase|node:)',
  message: 'domain/ is pure TypeScript.',
};

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const phoneGlobals = new Set([
  ...Object.keys(globals.es2023),
  ...['AbortController', 'AbortSignal', 'Blob', 'FormData', 'URL', 'XMLHttpRequest', 'fetch'],
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'queueMicrotask'],
  ...['requestAnimationFrame', 'cancelAnimationFrame', 'console', 'performance', 'process'],
]);
const NOT_ON_HERMES = 'Hermes does not have this.';
const missingGlobals = Object.keys({ ...globals.browser, ...globals.nodeBuiltin })
  .filter(name => !phoneGlobals.has(name))
  .map(name => ({ name, message: NOT_ON_HERMES }));
const missingProperties = [
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'].map(
    property => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Promise', property: 'withResolvers' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
].map(entry => ({ ...entry, message: NOT_ON_HERMES }));

const strictTypeRules = Object.assign(
  {},
  ...typescript.configs.strictTypeChecked.map(config => config.rules),
);

export default [
  { ignores: ['android', 'ios', 'dist', 'coverage', '.local', '**/lib'] },
  ...reactNative,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })],
    },
    rules: {
      'import-x/no-duplicates': 'error',
      'no-empty': 'error',
      'no-void': 'off',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...strictTypeRules,
      'import-x/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-empty-function': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // React Navigation declares its bound functions, such as goBack, as methods.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  { files: ['frontend/**'], rules: { 'react-native/no-color-literals': 'error' } },
  forbidImports(['frontend/src/**'], firebase, phoneOnly, iconBarrel),
  forbidImports(['frontend/src/**/*Service.ts', 'frontend/src/shared/services/**'], phoneOnly),
  forbidImports(['frontend/src/native/**'], firebase, iconBarrel),
  forbidImports(['domain/**'], frameworks),
  {
    files: RUNS_ON_HERMES,
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', ...missingGlobals],
      'no-restricted-properties': ['error', ...missingProperties],
    },
  },
];
