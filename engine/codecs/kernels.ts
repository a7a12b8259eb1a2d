// How to write a kernel, the function with a codec's inner loop, so that V8 runs it fast:
// - Every worker compiles the codecs anew, which on a typical document takes as long as running them. A kernel is
//   compiled only once if its calls are short, its caller does not inline it, and its arguments are numbers, typed
//   arrays and instances of retained classes.
// - Each typed array that a loop uses costs about ten instructions in every iteration, unless it is a module constant.
//   So scratch buffers are constants, which synchronous code can share, and other arrays are read a word at a time.

export const RANGE_LENGTH = 1024;
const retainedInstances: object[] = [];

/** Calls `kernel` with each index below `count`, followed by `args`. */
export function processIndexes<Args extends unknown[]>(
  count: number,
  kernel: (index: number, ...args: Args) => void,
  ...args: Args
): void {
  for (let index = 0; index < count; index++) kernel(index, ...args);
}

/** Calls `kernel` with the start and end of consecutive ranges that cover `length`, followed by `args`. */
export function processRanges<Args extends unknown[]>(
  length: number,
  kernel: (start: number, end: number, ...args: Args) => void,
  ...args: Args
): void {
  for (let start = 0; start < length; start += RANGE_LENGTH) {
    kernel(start, Math.min(length, start + RANGE_LENGTH) | 0, ...args);
  }
}

/** V8 discards the optimized code that uses a class when it collects the last instance, as between two images. */
export function retainClass(emptyInstance: object): void {
  retainedInstances.push(emptyInstance);
}
