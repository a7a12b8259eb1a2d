import type { RegisterCommands } from '@/cli/context';

export const registerSignCommand: RegisterCommands = () => undefined;
