import type { RegisterCommands } from '@/cli/context';

export const registerPageCommands: RegisterCommands = () => undefined;
