import { readdirSync } from 'node:fs';

import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

/** Each layer of the phone app may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'context', 'lib'];
const PHONE = ['index.ts', ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`)];
const SOURCE = [...PHONE, '{domain,server,dev,bench,scripts}/**/*.{ts,mts,tsx}'];

/** The compiler, Node and Chromium all know these, so nothing else would catch them. */
const NOT_IN_HERMES = ['toSorted', 'fromAsync', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'];

/** Each of these folders may import only those before it. */
const SERVER_FOLDERS = [
  'platform',
  'mail',
  'photos',
  'installers',
  'profiles',
  'search',
  'favourites',
  'fit',
  'alerts',
  'matching',
  'requests',
  'reviews',
  'publishing',
  'availability',
  'auth',
  'alert-mail',
  'realtime',
  'blocks',
  'reports',
  'account',
  'moderation',
  'pages',
  'status',
  'console',
];
const LIB_FOLDERS = [
  'theme',
  'i18n',
  'device',
  'search',
  'api',
  'draft',
  'requests',
  'auth',
  'alerts',
];

/** A folder that is not listed yet can be imported by none that is. */
const oneWay = (root, order) =>
  order
    .map((folder, place) => ({
      target: `${root}/${folder}`,
      from: readdirSync(root, { withFileTypes: true })
        .filter((entry) => entry.isDirectory() && !order.slice(0, place + 1).includes(entry.name))
        .map(({ name }) => `${root}/${name}`),
      message: `The folders of ${root} import one way: ${order.toReversed().join(' → ')}.`,
    }))
    .filter(({ from }) => from.length > 0);

const folders = (names, message) => ({
  regex: `^(@/|@racord/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message,
});
const TOOLING = folders(['dev', 'test', 'bench'], 'The product ships without its tooling.');
const SERVER = folders(['server'], 'The app reaches the server over HTTP only.');

const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING, ...patterns] }] },
});
const above = (layer) =>
  folders(LAYERS.slice(0, LAYERS.indexOf(layer)), `Imports go ${LAYERS.join(' → ')}.`);

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'dev/.data', 'test-results']),
  expo,
  { files: ['**/*.{ts,tsx}'], extends: [typescript.recommended] },
  {
    files: SOURCE,
    extends: [typescript.strictTypeChecked],
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'tsconfig.node.json'] } },
    rules: {
      // The compiler checks this already, and the rule is slow.
      'import/namespace': 'off',
      'import/no-restricted-paths': [
        'error',
        { zones: [...oneWay('server/src', SERVER_FOLDERS), ...oneWay('lib', LIB_FOLDERS)] },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling', 'index'],
          pathGroups: [
            { pattern: '@racord/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc' },
        },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true, ignoreVoidOperator: true },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Fastify plugins and the device interfaces ask for promises whether or not they wait.
      '@typescript-eslint/require-await': 'off',
      // zod's own way to end a failed transform is to return `z.NEVER`.
      '@typescript-eslint/no-unsafe-never': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  // Playwright reads a fixture's needs from its first parameter, which must be a pattern.
  {
    files: ['test/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  forbid(PHONE, SERVER),
  LAYERS.slice(1).map((layer) => forbid([`${layer}/**`], SERVER, above(layer))),
  forbid(['components/ui/**'], SERVER, above('components'), {
    regex: '^@/lib/api/',
    message: 'components/ui fetches nothing.',
  }),
  forbid(['server/**'], { regex: '^@/', message: 'The server never imports the app.' }),
  forbid(['domain/**'], {
    regex: '^(@/|node:|react|expo|fastify|pg$)',
    message: 'domain is pure: no React, Node or I/O.',
  }),
  {
    files: [...PHONE, 'domain/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES.map((property) => ({
          property,
          message: "The phones' engine, Hermes, lacks it.",
        })),
      ],
    },
  },
  {
    files: PHONE,
    ignores: ['lib/api/**', 'lib/theme/**', 'lib/clock.ts'],
    rules: {
      'no-restricted-globals': ['error', { name: 'fetch', message: 'Only lib/api fetches.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i], Property[key.name="fontSize"]',
          message: 'Colours and type sizes live in lib/theme.',
        },
        {
          selector:
            'Property[key.name=/Color$/] > Literal, MemberExpression[object.object.name="themes"]',
          message:
            'Ask useTheme or makeStyles for a colour by its role, so that it follows the theme.',
        },
        {
          selector:
            'MemberExpression[property.name="mutate"], ObjectPattern > Property[key.name="mutate"]',
          message:
            'Send a mutation through useSubmit, which shows its failure and retries it safely.',
        },
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name=/^Date(Time)?$/][property.name="now"]',
          message: "The phone's clock may be wrong. Use serverNow or useNow.",
        },
        {
          selector:
            'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal[value=" "]',
          message: 'A phone draws text only inside <Text>.',
        },
        {
          selector: 'JSXText[value=/[a-z]{2}/i]',
          message: 'Sentences come from the language catalogues.',
        },
      ],
    },
  },
);
