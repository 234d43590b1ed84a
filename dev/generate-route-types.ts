import { execFileSync } from 'node:child_process';
import { EXPO_OFFLINE_ENV } from './node/child-processes';

// Expo's documented command for writing .expo/types/router.d.ts without a development server.
execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'customize', 'tsconfig.json'], {
  env: { ...process.env, ...EXPO_OFFLINE_ENV },
  stdio: ['ignore', 'ignore', 'inherit'],
});
