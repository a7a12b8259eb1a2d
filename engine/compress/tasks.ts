import type { AnyTask } from '@/engine/runtime/task';
import { compressImageTask, estimateImageTask } from './images/imageTasks';
import { STRUCTURE_TASKS } from './structure/structureTasks';

export const tasks: AnyTask[] = [compressImageTask, estimateImageTask, ...STRUCTURE_TASKS];
