import { UnlockScreen } from './UnlockScreen';

export const PURCHASE_SCREENS = { Unlock: UnlockScreen };
