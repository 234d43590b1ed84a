import { createContext } from 'react';
import type { CoreServices } from '../../core/runtime/services';
import type { Controls, Haptics } from '../../ui/controls/controls';
import { useRequiredContext } from './use-required-context';

/** The core's services, and those that only screens use. */
export interface Services extends CoreServices {
  controls: Controls;
  haptics: Haptics;
  clipboard: { readText(): Promise<string> };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
