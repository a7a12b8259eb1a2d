import type { AnyTask } from '@/engine/runtime/task';
import { encodeImageTask } from './images/encodeImageTask';

export const tasks: AnyTask[] = [encodeImageTask];
