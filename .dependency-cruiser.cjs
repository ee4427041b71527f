/** A layer imports only the layers after it. */
const LAYERS = ['app', 'features', 'shared', 'platform', 'storage', 'domain'];

const TEST_FILE = '\\.test\\.tsx?$';
const NATIVE_PACKAGES = [
  'react-native-nitro-sqlite',
  'react-native-share',
  'react-native-fs',
  '@react-native-documents/picker',
  '@react-native-community/datetimepicker',
  '@react-native-async-storage/async-storage',
];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-no-higher-layer`,
  from: { path: `^src/${layer}/`, pathNot: TEST_FILE },
  to: {
    path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/`,
    pathNot: '^src/app/store\\.ts$',
  },
}));

const rules = [
  ...layerRules,
  {
    name: 'store-is-imported-only-for-its-types',
    from: { pathNot: '^src/app/' },
    to: { path: '^src/app/store\\.ts$', dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'feature-imports-no-other-feature',
    from: { path: '^src/features/([^/]+)/' },
    to: { path: '^src/features/', pathNot: '^src/features/$1/' },
  },
  {
    name: 'domain-imports-only-pure-packages',
    from: { path: '^src/domain/', pathNot: TEST_FILE },
    to: { pathNot: ['^src/', 'node_modules/(date-fns|papaparse|valibot)/'] },
  },
  {
    name: 'only-the-phone-entry-imports-native-adapters',
    from: { pathNot: ['^index\\.js$', '^src/platform/native/'] },
    to: { path: '^src/platform/native/' },
  },
  {
    name: 'only-native-adapters-import-native-packages',
    from: { pathNot: '^src/platform/native/' },
    to: { path: `node_modules/(${NATIVE_PACKAGES.join('|')})/` },
  },
  {
    name: 'source-imports-no-dev-or-test-code',
    from: { pathNot: TEST_FILE },
    to: { path: '^(dev|test|e2e|benchmarks)/' },
  },
  {
    name: 'no-runtime-cycle',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
  { name: 'every-import-resolves', from: {}, to: { couldNotResolve: true } },
];

module.exports = {
  forbidden: rules.map(rule => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: '^(node_modules|dev|test)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      mainFields: ['main', 'module'],
    },
  },
};
