const { transformSync } = require('esbuild');
const path = require('node:path');

const LOADERS_BY_EXTENSION = { '.ts': 'ts', '.tsx': 'tsx', '.js': 'jsx', '.mjs': 'js' };

/** A Jest transformer for code that needs no Babel plugin. Its options are passed to esbuild. */
module.exports = {
  createTransformer: (options) => ({
    process: (sourceText, sourcePath) =>
      transformSync(sourceText, {
        loader: LOADERS_BY_EXTENSION[path.extname(sourcePath)],
        format: 'cjs',
        jsx: 'automatic',
        target: 'node22',
        supported: { 'dynamic-import': false },
        sourcefile: sourcePath,
        sourcemap: true,
        ...options,
      }),
  }),
};
