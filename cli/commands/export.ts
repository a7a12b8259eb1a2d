import type { RegisterCommands } from '@/cli/context';

export const registerExportCommand: RegisterCommands = () => undefined;
