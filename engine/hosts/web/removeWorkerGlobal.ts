/** Lets a module on the page's thread detect that Workers are unavailable, instead of waiting for one to answer. */
export function removeWorkerGlobal(): void {
  Reflect.deleteProperty(globalThis, 'Worker');
}
