const { transformSync } = require('esbuild');

/** A Jest transformer for code that needs none of React Native's Babel plugins. It is many times faster than Babel. */
module.exports = {
  process: (sourceText, sourcePath) =>
    transformSync(sourceText, {
      loader: sourcePath.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node22',
      supported: { 'dynamic-import': false },
      sourcefile: sourcePath,
      sourcemap: true,
    }),
};
