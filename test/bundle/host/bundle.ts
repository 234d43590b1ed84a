import { execFile } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { Script } from 'node:vm';
import { EXPO_OFFLINE_ENV } from '../../../dev/node/child-processes';
import type { Platform } from './device';

export interface Bundle {
  path: string;
  script: Script;
  /** The source file of each module, such as `/src/start-app.tsx`, in the order of the script. */
  modulePaths: string[];
}

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** Exports the iOS and Android production bundles of `index.ts` into `outputDirectory`, as JavaScript. */
export async function exportBundles(outputDirectory: string): Promise<void> {
  const options = '--platform ios --platform android --source-maps --no-bytecode --no-minify'.split(' ');
  const args = [require.resolve('expo/bin/cli'), 'export', ...options, '--output-dir', outputDirectory];
  const env = { ...process.env, ...EXPO_OFFLINE_ENV, NODE_ENV: 'production' } as const;
  await promisify(execFile)(process.execPath, args, { env });
}

/** Reads and compiles the bundle for `platform` that `exportBundles` wrote into `outputDirectory`. */
export function loadBundle(outputDirectory: string, platform: Platform): Bundle {
  const [path] = globSync(`${outputDirectory}/_expo/static/js/${platform}/*.js`);
  if (path === undefined) {
    throw new Error(`${outputDirectory} has no ${platform} bundle`);
  }
  const { sections }: IndexedSourceMap = JSON.parse(readFileSync(`${path}.map`, 'utf8'));
  const source = readFileSync(path, 'utf8');
  // Each module starts with a call of `__d`. The sections before them are Metro's runtime and the polyfills.
  const moduleCount = source.split('\n__d(').length - 1;
  return {
    path,
    script: new Script(source, { filename: path }),
    modulePaths: sections.slice(-moduleCount).flatMap(({ map }) => map.sources),
  };
}
