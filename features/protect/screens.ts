import { ProtectScreen } from './ProtectScreen';

export const PROTECT_SCREENS = { Protect: ProtectScreen };
