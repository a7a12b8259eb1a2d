import type { RegisterCommands } from '@/cli/context';

export const registerConvertCommand: RegisterCommands = () => undefined;
