import type { RegisterCommands } from '@/cli/context';

export const registerStampCommands: RegisterCommands = () => undefined;
