/** The directories of src/core, from the top layer down. A layer imports only from those below it. */
const CORE_LAYERS = [
  'runtime',
  'integrations',
  'setup',
  'sync',
  'imports',
  'planning',
  'reports',
  'domain',
  'server',
  'storage',
  'foundation',
];

const TEST_FILE = '\\.test\\.tsx?$';

const forbidImport = (name, fromPath, to) => ({
  name,
  severity: 'error',
  from: { path: fromPath },
  to,
});
const getCorePattern = (layers) => `^src/core/(${layers.join('|')})/`;

module.exports = {
  forbidden: [
    forbidImport('no-cycles', '.', { circular: true }),
    {
      name: 'no-directory-cycles',
      severity: 'error',
      scope: 'folder',
      from: { path: '^src/' },
      to: { circular: true },
    },
    {
      name: 'core-files-have-a-layer',
      severity: 'error',
      from: {},
      to: { path: '^src/core/', pathNot: getCorePattern(CORE_LAYERS) },
    },
    forbidImport('source-is-self-contained', '^(src/|index\\.ts)', { path: '^(dev|test|e2e|benchmarks)/' }),
    forbidImport('source-has-no-node-modules', '^src/', { dependencyTypes: ['core', 'npm-dev'] }),
    forbidImport('core-is-plain-typescript', '^src/core/', { path: '^src/(?!core/)|^node_modules/(@?react|@?expo)' }),
    forbidImport('ui-has-no-domain-knowledge', '^src/ui/', { path: '^src/(?!ui/|core/foundation/i18n/)' }),
    forbidImport('hooks-are-below-components', '^src/hooks/', { path: '^src/(components|features|app)/' }),
    forbidImport('components-are-below-features', '^src/components/', { path: '^src/(features|app)/' }),
    forbidImport('features-are-independent', '^src/features/([^/]+)/', {
      path: '^src/(features|app)/',
      pathNot: '^src/features/$1/',
    }),
    forbidImport('only-entry-points-import-platform', '^src/(?!platform/)', { path: '^src/platform/' }),
    ...CORE_LAYERS.slice(1).map((layer, index) =>
      forbidImport('core-imports-point-down', getCorePattern([layer]), {
        path: getCorePattern(CORE_LAYERS.slice(0, index + 1)),
      }),
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['/\\.expo/', TEST_FILE] },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
