import type { AnyTask } from '@/engine/runtime/task';

export const tasks: AnyTask[] = [];
