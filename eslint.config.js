import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';

/** Forbids each layer from importing any layer that is listed before it. */
function buildLayerZones(directory, layers) {
  const toPaths = (names) => names.map((name) => `./${directory}/${name}`);
  return layers
    .slice(1)
    .map((layer, index) => ({ target: toPaths(layer), from: toPaths(layers.slice(0, index + 1).flat()) }));
}

const LAYER_ZONES = [
  { target: ['./app/src', './app/index.ts'], from: ['./server', './dev', './test'] },
  { target: './server/src', from: ['./app', './dev', './test'] },
  { target: './domain/src', from: ['./app', './server', './dev', './test'] },
  {
    target: ['./server/src/routes', './server/src/jobs'],
    from: ['./server/src/db/queries', './server/src/db/entities'],
  },
  ...buildLayerZones('app/src', [['screens'], ['components'], ['hooks'], ['lib', 'device'], ['styles']]),
  ...buildLayerZones('server/src', [['routes', 'jobs'], ['services'], ['db', 'gateways']]),
];

export default defineConfig([
  globalIgnores(['**/dist', '**/dist-phones', '**/.expo', '**/test-results', 'dev/public']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'app/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      // The rule's SCC pass rebuilds the import graph for each file, which is slower than searching it.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'import/order': [
        'error',
        {
          pathGroups: [
            { pattern: '@fingerpost/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling', 'index'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The type checker covers these, and they parse every imported module.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['server/src/**'],
    ignores: ['server/src/db/**'],
    rules: {
      'no-restricted-imports': ['error', 'typeorm', 'pg'],
      'no-restricted-properties': [
        'error',
        { property: 'manager', message: 'Queries belong in server/src/db.' },
      ],
    },
  },
  {
    files: ['app/src/**'],
    // The system's calendar editor takes the zone's name.
    ignores: ['app/src/device/calendar.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'time_zone', message: 'Hermes cannot resolve a zone name. Use `useTimeZone()`.' },
      ],
    },
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/components/list/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['FlatList', 'SectionList'],
          message: 'On the web these can stall. Use `ScreenList` or `StickySectionList`.',
        },
      ],
    },
  },
  // Playwright requires a fixture's first parameter to be an object pattern, even an empty one.
  { files: ['test/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
]);
