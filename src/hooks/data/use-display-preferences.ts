import { createContext } from 'react';
import type { DisplayPreferences } from '../../core/domain/preferences/get-display-preferences';
import { useRequiredContext } from '../runtime/use-required-context';

export const DisplayPreferencesContext = createContext<DisplayPreferences | null>(null);

export function useDisplayPreferences(): DisplayPreferences {
  return useRequiredContext(DisplayPreferencesContext, 'DisplayPreferencesContext');
}
