import type { RegisterCommands } from '@/cli/context';

export const registerDesktopCommand: RegisterCommands = () => undefined;
