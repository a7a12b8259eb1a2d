import type { RegisterCommands } from '@/cli/context';

export const registerCompressCommand: RegisterCommands = () => undefined;
