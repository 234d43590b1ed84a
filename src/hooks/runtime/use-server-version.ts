import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import { useHasServer } from './use-has-server';
import { useSetting } from './use-setting';

/** The release of Actual that this app follows. */
const LATEST_VERSION = '27.1.0';

/** Returns the release of Actual whose features the open budget may use. No server limits a local-only budget. */
export function useServerVersion(): string | undefined {
  const hasServer = useHasServer();
  const [serverProfile] = useSetting(SERVER_PROFILE);
  return hasServer ? serverProfile?.serverVersion : LATEST_VERSION;
}
