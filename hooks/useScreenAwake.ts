import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while the component is mounted. A system that refuses the lock does not fail the job. */
export function useScreenAwake(): void {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
