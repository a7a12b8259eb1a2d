export interface PredictorParameters {
  /** 1: none. 2: TIFF. 10 and above: PNG, with a filter byte before each row. */
  predictor: number;
  colors: number;
  bitsPerComponent: number;
  columns: number;
}

export function predictPaeth(left: number, above: number, upperLeft: number): number {
  const leftDistance = Math.abs(above - upperLeft);
  const aboveDistance = Math.abs(left - upperLeft);
  const upperLeftDistance = Math.abs(left + above - 2 * upperLeft);
  if (leftDistance <= aboveDistance && leftDistance <= upperLeftDistance) return left;
  return aboveDistance <= upperLeftDistance ? above : upperLeft;
}

/** Reverses one PNG filter in place. `step` is the number of bytes per pixel. */
function unfilterRow(filterType: number, row: Uint8Array, above: Uint8Array, step: number): void {
  const { length } = row;
  switch (filterType) {
    case 0:
      break;
    case 1:
      for (let x = step; x < length; x++) row[x] += row[x - step];
      break;
    case 2:
      for (let x = 0; x < length; x++) row[x] += above[x];
      break;
    case 3:
      for (let x = 0; x < step; x++) row[x] += above[x] >> 1;
      for (let x = step; x < length; x++) row[x] += (row[x - step] + above[x]) >> 1;
      break;
    case 4:
      for (let x = 0; x < step; x++) row[x] += above[x];
      for (let x = step; x < length; x++) row[x] += predictPaeth(row[x - step], above[x], above[x - step]);
      break;
    default:
      throw new Error(`PNG filterType ${filterType} is not between 0 and 4`);
  }
}

function reversePngPredictor(bytes: Uint8Array, rowLength: number, step: number): Uint8Array {
  const rowCount = Math.ceil(bytes.length / (rowLength + 1));
  const output = bytes.subarray(0, bytes.length - rowCount);
  let above: Uint8Array = new Uint8Array(Math.min(rowLength, output.length));
  for (let y = 0; y < rowCount; y++) {
    const offset = y * (rowLength + 1);
    const row = output.subarray(y * rowLength, (y + 1) * rowLength);
    const filterType = bytes[offset];
    bytes.copyWithin(y * rowLength, offset + 1, offset + 1 + rowLength);
    unfilterRow(filterType, row, above, step);
    above = row;
  }
  return output;
}

function reverseTiffPredictor(bytes: Uint8Array, rowLength: number, step: number): Uint8Array {
  for (let offset = 0; offset < bytes.length; offset += rowLength) {
    const row = bytes.subarray(offset, offset + rowLength);
    unfilterRow(1, row, row, step);
  }
  return bytes;
}

/** Overwrites `bytes`, and returns a view of it. */
export function reversePredictor(bytes: Uint8Array, parameters: PredictorParameters): Uint8Array {
  const { predictor, colors, bitsPerComponent, columns } = parameters;
  if (predictor <= 1) return bytes;
  const rowLength = Math.ceil((columns * colors * bitsPerComponent) / 8);
  const step = Math.ceil((colors * bitsPerComponent) / 8);
  if (rowLength < 1 || step < 1 || step > rowLength) throw new Error(`invalid predictor row of ${columns} columns`);
  if (predictor >= 10) return reversePngPredictor(bytes, rowLength, step);
  if (predictor === 2 && bitsPerComponent === 8) return reverseTiffPredictor(bytes, rowLength, step);
  throw new Error(`predictor ${predictor} is not supported with bitsPerComponent ${bitsPerComponent}`);
}
