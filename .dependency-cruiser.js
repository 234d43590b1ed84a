/** The domains of src/core, from the top layer down. A domain imports only from its own layer or a lower one. */
const CORE_LAYERS = [
  ['runtime'],
  [
    'sync',
    'backups',
    'imports',
    'history',
    'templates',
    'funding',
    'credit-cards',
    'calendar',
    'reports',
    'notifications',
    'widgets',
  ],
  ['accounts', 'categories', 'tags', 'schedules'],
  ['budget', 'transactions'],
  ['rules', 'payees', 'preferences'],
  ['changes'],
  ['crdt', 'server', 'settings'],
  ['database', 'money', 'dates', 'errors', 'encoding', 'scheduling'],
];

const TEST_FILE = '\\.test\\.tsx?$';

const forbidImport = (name, fromPath, to) => ({
  name,
  severity: 'error',
  from: { path: fromPath, pathNot: TEST_FILE },
  to,
});
const getCorePattern = (domains) => `^src/core/(${domains.join('|')})/`;

module.exports = {
  forbidden: [
    forbidImport('no-cycles', '.', { circular: true }),
    forbidImport('source-is-self-contained', '^(src/|index\\.ts)', { path: '^(dev|test|e2e|benchmarks)/' }),
    forbidImport('source-has-no-node-modules', '^src/', { dependencyTypes: ['core', 'npm-dev'] }),
    forbidImport('core-is-plain-typescript', '^src/core/', { path: '^src/(?!core/)|^node_modules/(@?react|@?expo)' }),
    forbidImport('ui-has-no-domain-knowledge', '^src/ui/', { path: '^src/(?!ui/)' }),
    forbidImport('hooks-are-below-components', '^src/hooks/', { path: '^src/(components|features|app)/' }),
    forbidImport('components-are-below-features', '^src/components/', { path: '^src/(features|app)/' }),
    forbidImport('features-are-independent', '^src/features/([^/]+)/', {
      path: '^src/(features|app)/',
      pathNot: '^src/features/$1/',
    }),
    forbidImport('only-entry-points-import-platform', '^src/(?!platform/)', { path: '^src/platform/' }),
    ...CORE_LAYERS.slice(1).map((domains, index) =>
      forbidImport('core-imports-point-down', getCorePattern(domains), {
        path: getCorePattern(CORE_LAYERS.slice(0, index + 1).flat()),
      }),
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '/\\.expo/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
