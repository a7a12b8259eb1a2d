import type { RegisterCommands } from '@/cli/context';

export const registerScanCommand: RegisterCommands = () => undefined;
