import type { AnyTask } from '@/engine/runtime/task';

export const STRUCTURE_TASKS: AnyTask[] = [];
