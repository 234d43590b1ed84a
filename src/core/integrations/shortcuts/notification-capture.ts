import { type } from 'arktype';

export const installedAppSchema = type({ packageName: 'string', name: 'string' });

export type InstalledApp = typeof installedAppSchema.infer;

/** Android's notification listener. It adds the notifications of the allowed apps to the `InvocationQueue`. */
export interface NotificationCapture {
  hasAccess(): Promise<boolean>;
  openAccessSettings(): Promise<void>;
  listApps(): Promise<InstalledApp[]>;
  listAllowedPackageNames(): Promise<string[]>;
  setAllowedPackageNames(packageNames: string[]): Promise<void>;
}
