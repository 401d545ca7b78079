const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Shared modules, lowest first. Each may import only those before it. */
const SHARED_MODULES = [
  'services',
  'preferences',
  'theme',
  'format',
  'navigation',
  'ui',
  'session',
  'api',
  'profile',
  'quotes',
];

/** Each feature may import every shared module, and the features listed for it. */
const FEATURE_IMPORTS = {
  ask: ['figures'],
  auth: [],
  briefs: ['figures', 'notifications', 'player'],
  brokerage: ['imports'],
  figures: [],
  holdings: ['brokerage', 'notes'],
  imports: [],
  notes: ['figures'],
  notifications: [],
  player: [],
  portfolio: ['briefs', 'brokerage', 'holdings', 'imports', 'player', 'review'],
  review: ['figures'],
  settings: ['auth', 'briefs', 'brokerage', 'imports', 'notifications'],
};

const ICON_PATTERN = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/<name>; the root bundles all icons.',
};

const DEV_PATTERN = {
  regex: '^@portfolio-brief/dev|/dev/',
  message: 'Production code must not import dev/.',
};

function restrictImports(moduleName, allowedModules) {
  const allowedNames = allowedModules.join('|');
  const patterns = [
    ICON_PATTERN,
    DEV_PATTERN,
    {
      regex: `^~/(?!(${allowedNames})$)`,
      message: `${moduleName} may import only the index of: ${allowedModules.join(', ')}.`,
    },
    { regex: '^\\.\\./(?!\\.\\./assets/)', message: 'Import another module as ~/<module>.' },
  ];
  return {
    files: [`apps/mobile/src/${moduleName}/**`],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this part of Intl. Use ~/format.';

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'apps/mobile/{android,ios}/',
    'apps/server/',
    'packages/api-client/src/generated/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    // tsc checks imports, and these rules would parse every imported package again.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_', varsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['apps/mobile/index.ts', 'apps/mobile/src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [ICON_PATTERN, DEV_PATTERN] }],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { property: 'formatRange', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: HERMES_MESSAGE },
        { property: 'toSorted', message: 'Hermes does not implement toSorted. Sort a copy.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: HERMES_MESSAGE },
      ],
    },
  },
  restrictImports('native', ['services']),
  SHARED_MODULES.map((name, index) => restrictImports(name, SHARED_MODULES.slice(0, index))),
  Object.entries(FEATURE_IMPORTS).map(([name, features]) =>
    restrictImports(name, [...SHARED_MODULES, ...features]),
  ),
]);
