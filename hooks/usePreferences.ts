import { useStore } from 'zustand';
import type { Preferences } from '@/domain/preferences';
import { useErrorReporter } from './useAction';
import { useServices } from './useServices';

export function usePreferences(): Preferences {
  return useStore(useServices().preferences.store, (state) => state.value);
}

export function usePreferencesUpdater(): (changes: Partial<Preferences>) => void {
  const { preferences } = useServices();
  const reportError = useErrorReporter();
  return (changes) => void preferences.updateValue((current) => ({ ...current, ...changes })).catch(reportError);
}
