import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A feature imports only the features before it, so there is no import cycle. */
const FEATURE_ORDER = [
  'auth',
  'media',
  'companies',
  'clients',
  'projects',
  'catalogue',
  'catalogueImports',
  'training',
  'estimates',
  'budgetPdfs',
  'budgets',
  'purchases',
  'contracts',
  'moneyEntries',
  'reports',
  'messages',
  'notifications',
  'dashboard',
  'portal',
  'projectDetail',
  'offline',
  'account',
  'more',
];

const NATIVE_ONLY_IMPORTS = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-permissions',
    'react-native-share',
    'react-native-video',
    '@/shared/infrastructure/device',
  ],
  message: 'Use a port from useDeviceServices().',
};
const DEV_IMPORTS = {
  regex: '(^|/)dev/',
  message: 'The phone app never imports dev/.',
};
const BARREL_IMPORTS = {
  regex: '^(lucide-react-native|date-fns)$',
  allowTypeImports: true,
  message:
    'Import the one module that you need; Metro bundles the whole index.',
};
const FEATURE_INTERNALS = {
  regex: '^@/features/[^/]+/|^\\.\\./\\.\\./',
  message:
    "Import another feature through its index.ts, and shared code through '@/shared'.",
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    { patterns: [DEV_IMPORTS, BARREL_IMPORTS, ...patterns] },
  ],
});

const BROWSER_ONLY_CLASSES =
  '/(^|\\s)(grid|grid-cols-\\S+|fixed|sticky|inline-\\S+|truncate|(space|divide)-[xy]\\S*|(hover|focus-visible):\\S+|(cursor|whitespace)-\\S+)(\\s|$)/';

export default defineConfig(
  globalIgnores(['android', 'ios', 'out', 'server', '**/*.generated.ts']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: { ...globals.node, ...globals.jest },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      ...restrictImports(NATIVE_ONLY_IMPORTS, FEATURE_INTERNALS),
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'location',
        'navigator',
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `:matches(JSXAttribute[name.name=/[cC]lassName$/], CallExpression[callee.name='clsx']) Literal[value=${BROWSER_ONLY_CLASSES}]`,
          message: 'This class works only in a browser. Use flex and gap.',
        },
        {
          selector: 'Literal[value=/^#[0-9a-fA-F]{6}$/]',
          message: 'Use a colour from palette.json.',
        },
        {
          selector: "BinaryExpression > Literal[value='web']",
          message: 'The phone app never tests for the web platform.',
        },
      ],
    },
  },
  FEATURE_ORDER.map((feature, index) => ({
    files: [`src/features/${feature}/**/*.{ts,tsx}`],
    ignores: ['**/tests/**'],
    rules: restrictImports(NATIVE_ONLY_IMPORTS, FEATURE_INTERNALS, {
      group: [
        '@/app/*',
        ...FEATURE_ORDER.slice(index).map(name => `@/features/${name}`),
      ],
      message: 'Import only the features that come earlier in FEATURE_ORDER.',
    }),
  })),
  {
    files: ['src/shared/**/*.{ts,tsx}'],
    rules: restrictImports(NATIVE_ONLY_IMPORTS, {
      group: ['@/app/*', '@/features/*'],
      message: 'Shared code imports no feature.',
    }),
  },
  {
    files: ['src/shared/infrastructure/device/**', 'src/**/tests/**'],
    rules: restrictImports(),
  },
);
