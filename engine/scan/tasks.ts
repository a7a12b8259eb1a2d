import type { AnyTask } from '@/engine/runtime/task';
import { scanPageTask } from './scanPageTask';

export const tasks: AnyTask[] = [scanPageTask];
