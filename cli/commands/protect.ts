import type { RegisterCommands } from '@/cli/context';

export const registerProtectCommands: RegisterCommands = () => undefined;
