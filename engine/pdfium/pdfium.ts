import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { SlimleafError } from '@/domain/errors';
import type { AssetLoader } from '@/engine/runtime/host';

export type Pdfium = WrappedPdfiumModule;

export interface CharacterFunctions {
  FPDFText_GetUnicode(textPage: number, index: number): number;
  FPDFText_GetLooseCharBox(textPage: number, index: number, rectPointer: number): number;
  FPDFText_GetTextObject(textPage: number, index: number): number;
}

let instance: Promise<Pdfium> | null = null;

async function createInstance(assets: AssetLoader): Promise<Pdfium> {
  const pdfium = await init({ wasmBinary: (await assets.loadAsset('pdfium.wasm')).buffer });
  pdfium.PDFiumExt_Init();
  return pdfium;
}

/** Runs `action` with this thread's PDFium. A WebAssembly trap corrupts the heap, so the next call gets a new one. */
export async function withPdfium<Result>(
  assets: AssetLoader,
  action: (pdfium: Pdfium) => Result | Promise<Result>,
): Promise<Result> {
  let pdfium: Pdfium | undefined;
  try {
    pdfium = await (instance ??= createInstance(assets));
    return await action(pdfium);
  } catch (error) {
    if (!pdfium || error instanceof WebAssembly.RuntimeError) instance = null;
    throw error;
  }
}

/** Starts loading PDFium without waiting. After a failure, the next `withPdfium` tries again and reports it. */
export function preloadPdfium(assets: AssetLoader): void {
  withPdfium(assets, () => undefined).catch(() => undefined);
}

/** The view is detached when the heap grows: get it again after any PDFium call. */
export function getHeap(pdfium: Pdfium): Uint8Array<ArrayBuffer> {
  return (pdfium.pdfium as unknown as { HEAPU8: Uint8Array<ArrayBuffer> }).HEAPU8;
}

/** Returns the functions that are called for every character, without the wrapper that costs more than they do. */
export function getCharacterFunctions(pdfium: Pdfium): CharacterFunctions {
  return pdfium.pdfium.wasmExports as unknown as CharacterFunctions;
}

export function allocateMemory(pdfium: Pdfium, byteLength: number): number {
  const pointer = pdfium.pdfium.wasmExports.malloc(byteLength);
  if (pointer === 0) throw new SlimleafError('outOfMemory', `PDFium cannot allocate ${byteLength} bytes`);
  return pointer;
}

export function freeMemory(pdfium: Pdfium, pointer: number): void {
  pdfium.pdfium.wasmExports.free(pointer);
}

export function withMemory<Result>(pdfium: Pdfium, byteLength: number, action: (pointer: number) => Result): Result {
  const pointer = allocateMemory(pdfium, byteLength);
  try {
    return action(pointer);
  } finally {
    freeMemory(pdfium, pointer);
  }
}
