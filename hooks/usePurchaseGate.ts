import { useAppNavigation } from './navigation';
import { useServices } from './useServices';

/**
 * Returns a function to await before saving or exporting a new result. If the app is locked, it opens Unlock and
 * resolves, once the user is back on this screen, to whether they unlocked it.
 */
export function usePurchaseGate(): () => Promise<boolean> {
  const { entitlements } = useServices();
  const navigation = useAppNavigation();
  return async () => {
    if (await entitlements.isUnlocked()) return true;
    await new Promise<void>((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate('Unlock');
    });
    return entitlements.isUnlocked();
  };
}
