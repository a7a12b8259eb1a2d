/** The operating system's image decoder, for the formats that the engine cannot read. */
export interface ImageDecoder {
  /** Writes an upright JPEG. Rejects with `heicNotSupported` where the system has no HEIC decoder. */
  convertHeicToJpeg(inputUri: string, outputUri: string): Promise<void>;
}
