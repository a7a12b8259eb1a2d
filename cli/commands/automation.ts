import type { RegisterCommands } from '@/cli/context';

export const registerAutomationCommands: RegisterCommands = () => undefined;
