const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const reactNative = require('eslint-plugin-react-native');

const TESTS = ['**/*.test.{ts,tsx}', 'testing/**', 'e2e/**'];
const NODE_ONLY = ['scripts/**', 'plugins/**', '**/*.node.ts', '*.config.{js,ts}'];

// Imports only point down this list.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services/import', 'services/export'],
  ['services/!(import|export|database|device)/**'],
  ['services/database', 'services/device', 'services/*.ts'],
  ['widgets'],
  ['utils', 'constants', 'types', 'locales'],
];
const asGlob = (path) => (/[*]/.test(path) ? `./${path}` : `./${path}/**`);
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(asGlob),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(asGlob),
  message: 'Imports only point down the layers in docs/maintainers/architecture.md.',
}));

const DEVICE_MODULES = {
  regex:
    '^(expo-(?!linear-gradient|image$|font|status-bar)|@react-native-community/netinfo|react-native-android-widget)',
  message: 'Put it behind an interface in services/device.',
};
const DATABASE = {
  regex: '^(drizzle-orm|@/services/database/)',
  message: 'SQL belongs in a service.',
};
const COVERS_CRISIS_BUTTON = {
  name: 'react-native',
  importNames: ['Modal', 'Alert'],
  message: 'It would cover the crisis button. Use the Sheet or confirm() of the kit.',
};
const OUTSIDE_THE_KIT = {
  name: 'react-native',
  importNames: ['Modal', 'Alert', 'Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Switch'],
  message: 'Use components/ui: its controls are labelled, themed and clear of the crisis button.',
};
const restrictImports = (files, options, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-imports': ['error', options] },
});

// Node and Chromium have these, so only lint can tell that a phone would fail.
const NOT_IN_HERMES = 'Hermes does not have this.';
const missingInHermes = (object, properties) =>
  properties.map((property) => ({ ...(object && { object }), property, message: NOT_IN_HERMES }));
const UNFIT_FOR_PHONES = [
  { selector: 'Literal[regex.flags=/v/]', message: NOT_IN_HERMES },
  {
    selector: 'Property[key.name="hour12"]',
    message: 'Hermes then writes 24:05 or 0:05 pm. Use hourCycle.',
  },
  {
    selector: 'ImportDeclaration[source.value="date-fns"]',
    message: 'Metro would bundle all of it. Import date-fns/<function>.',
  },
  {
    selector:
      'MemberExpression[property.name=/^(map|filter|reduce|some|every|find|flatMap|forEach|take|drop)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
    message: 'Hermes has no iterator helpers. Spread into an array first.',
  },
];

// Props and options whose value is shown or spoken, also as the end of a name (`confirmLabel`).
const SHOWN =
  '/(label|title|eyebrow|(?<!key)hint|detail|message|placeholder|summary|headline|lead|prompt|^error|^text)$/i';
// Anything with a letter, unless it is a key such as `common.save`.
const WORDS = '/^(?![a-z]\\w*(\\.[\\w-]*)+$)[\\s\\S]*[A-Za-z]/';
const CHOICE = ':matches(ConditionalExpression, LogicalExpression)';
const LITERAL_WORDS = [
  `JSXAttribute[name.name=${SHOWN}]`,
  `JSXAttribute[name.name=${SHOWN}] > JSXExpressionContainer`,
  `Property[key.name=${SHOWN}]`,
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer',
]
  .flatMap((place) => [place, `${place} > ${CHOICE}`, `${place} > ${CHOICE} > ${CHOICE}`])
  .flatMap((place) => [
    `${place} > Literal[raw=/^['"]/][value=${WORDS}]`,
    `${place} > TemplateLiteral > TemplateElement[value.cooked=${WORDS}]`,
  ])
  .concat('JSXText[value=/[A-Za-z]/]')
  .map((selector) => ({ selector, message: 'Put these words in locales/, and use t().' }));

// React and React Native, other packages, components, the rest of the app, then neighbours.
const IMPORT_ORDER = {
  groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
  pathGroups: [
    { pattern: '{react,react-native}', group: 'external', position: 'before' },
    { pattern: '@/{app,components}/**', group: 'internal', position: 'before' },
    { pattern: '@/assets/**', group: 'internal', position: 'after' },
    { pattern: '@/**', group: 'internal' },
  ],
  pathGroupsExcludedImportTypes: [],
  distinctGroup: false,
  'newlines-between': 'always',
  alphabetize: { order: 'asc' },
};

// What a component depends on is read first: no hook comes after a handler.
const CALLS_HOOK = ':has(CallExpression[callee.name=/^use[A-Z]/])';
const HOOKS_FIRST = {
  selector: `FunctionDeclaration[id.name=/^[A-Z]/] > BlockStatement > :matches(FunctionDeclaration, VariableDeclaration[declarations.0.init.type="ArrowFunctionExpression"]) ~ :matches(VariableDeclaration, ExpressionStatement)${CALLS_HOOK}`,
  message: 'Call hooks at the top of a component, before its handlers.',
};

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '.expo', 'test-results', 'fixtures'] },
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/order': ['error', IMPORT_ORDER],
      // The type checker covers these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // A Jest mock's factory can only use `require`.
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, ...NODE_ONLY],
    rules: {
      // What users write must never reach a log.
      'no-console': 'error',
      'import/no-default-export': 'error',
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': [
        'error',
        ...[
          'crypto',
          'Temporal',
          'Iterator',
          'Buffer',
          'MessageChannel',
          'FinalizationRegistry',
        ].map((name) => ({
          name,
          message: NOT_IN_HERMES,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...missingInHermes(null, ['toSorted', 'fromBase64', 'toBase64', 'toArray']),
        ...missingInHermes(null, ['throwIfAborted', 'formatRange']),
        { property: 'formatToParts', message: 'For a number, it aborts the app on iOS.' },
        ...missingInHermes('Object', ['groupBy']),
        ...missingInHermes('Map', ['groupBy']),
        ...missingInHermes('Array', ['fromAsync']),
        ...missingInHermes('Intl', [
          'Segmenter',
          'DisplayNames',
          'RelativeTimeFormat',
          'ListFormat',
          'DurationFormat',
          'Locale',
          'supportedValuesOf',
        ]),
        { property: 'localeCompare', message: 'Slow in Hermes. Use compareText from utils/text.' },
      ],
      'no-restricted-syntax': ['error', ...UNFIT_FOR_PHONES],
    },
  },
  restrictImports(['app/**', 'components/**'], {
    paths: [OUTSIDE_THE_KIT],
    patterns: [DEVICE_MODULES, DATABASE],
  }),
  restrictImports(['components/ui/**'], {
    paths: [COVERS_CRISIS_BUTTON],
    patterns: [DEVICE_MODULES, DATABASE],
  }),
  restrictImports(['hooks/**', 'store/**'], {
    paths: [COVERS_CRISIS_BUTTON],
    patterns: [DEVICE_MODULES, { ...DATABASE, regex: '^(drizzle-orm|@/services/database/schema)' }],
  }),
  restrictImports(
    ['services/**', 'utils/**', 'constants/**', 'types/**', 'locales/**'],
    {
      patterns: [
        {
          regex: '^(react|expo|@expo|@react|zustand)|\\.(web|node|ios|android)$',
          message: 'Rules run in Node too: no React, Expo or platform file.',
          allowTypeImports: true,
        },
      ],
    },
    ['services/database/**', 'services/device/**'],
  ),
  {
    files: ['{app,components,hooks,store,widgets}/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'react-native': reactNative },
    rules: {
      'no-restricted-syntax': ['error', ...UNFIT_FOR_PHONES, ...LITERAL_WORDS, HOOKS_FIRST],
      'react-native/no-unused-styles': 'error',
    },
  },
]);
