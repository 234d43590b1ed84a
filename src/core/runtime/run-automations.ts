import type { Budget } from '../changes/budget';
import { getLatestTimestamp } from '../changes/message-log';
import type { Runtime } from './runtime';

/** A write that the app makes by itself. It must write nothing when it runs again, or sync would never become idle. */
type Automation = (budget: Budget) => void;

const AUTOMATIONS: Automation[] = [];

/** Call it after a successful sync, so that each automation sees what other devices have already done. */
export function runAutomations(runtime: Runtime, budget: Budget, automations: Automation[] = AUTOMATIONS): void {
  const previousTimestamp = getLatestTimestamp(budget.database);
  for (const runAutomation of automations) {
    try {
      runAutomation(budget);
    } catch (error) {
      console.warn(`Automation ${runAutomation.name} failed and will run again after the next sync`, error);
    }
  }
  const { session } = runtime.state.getState();
  if (session?.budget === budget && getLatestTimestamp(budget.database) !== previousTimestamp) {
    void session.syncScheduler.syncNow();
  }
}
