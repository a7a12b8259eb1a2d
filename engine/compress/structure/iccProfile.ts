// Shrinks an ICC profile (ICC.1:2022) that only describes source colours, for which viewers use its AToB tables.
import { createView, encodeUint32s, getRange } from '@/engine/fonts/binary';
import { concatBytes, decodeLatin1, encodeLatin1 } from '@/engine/runtime/bytes';

const HEADER_LENGTH = 128;
const TAG_RECORD_LENGTH = 12;
const MAX_TAG_COUNT = 100;
const MAX_SIZE_RATIO = 0.9;
const PROFILE_ID_RANGE = [84, 100];
/** Tables from the connection space. They stay at a lower resolution, because black point compensation reads one. */
const OUTPUT_TAG_PATTERN = /^(?:B2A\d|pre\d|gamt)$/;
/** The measurements from which the profile was built. */
const MEASUREMENT_TAGS = ['targ', 'CIED', 'DevD', 'Pmtr', 'CxF '];
const CONNECTION_CHANNEL_COUNT = 3;
const GRID_SIZE_OFFSET = 10;
/** Odd, so that the neutral axis stays on grid points. */
const REDUCED_GRID_SIZE = 9;

/** Keeps every nth grid point of a lut8Type or lut16Type table. Any other table is returned as it is. */
function subsampleTable(table: Uint8Array): Uint8Array {
  const sampleSize = ['mft1', 'mft2'].indexOf(decodeLatin1(table, 0, 4)) + 1;
  const [inputCount, outputCount, gridSize] = table.subarray(8, 11);
  const stride = (gridSize - 1) / (REDUCED_GRID_SIZE - 1);
  if (sampleSize === 0 || inputCount !== CONNECTION_CHANNEL_COUNT || !Number.isInteger(stride) || stride < 2)
    return table;
  const gridStart = sampleSize === 1 ? 48 + 256 * inputCount : 52 + 2 * createView(table).getUint16(48) * inputCount;
  const pointSize = outputCount * sampleSize;
  const grid = getRange(table, gridStart, gridStart + gridSize ** inputCount * pointSize);
  const positions = Array.from({ length: REDUCED_GRID_SIZE }, (_, index) => index * stride);
  const offsets = positions.flatMap((x) =>
    positions.flatMap((y) => positions.map((z) => ((x * gridSize + y) * gridSize + z) * pointSize)),
  );
  const points = offsets.map((offset) => grid.subarray(offset, offset + pointSize));
  const output = concatBytes([table.subarray(0, gridStart), ...points, table.subarray(gridStart + grid.length)]);
  output[GRID_SIZE_OFFSET] = REDUCED_GRID_SIZE;
  return output;
}

/** Tags that share their data in the profile share one array in the result. */
function readReducedTags(profile: Uint8Array): Map<string, Uint8Array> {
  const view = createView(profile);
  const tagCount = view.getUint32(HEADER_LENGTH);
  if (tagCount > MAX_TAG_COUNT) throw new Error(`ICC tag count ${tagCount} exceeds ${MAX_TAG_COUNT}`);
  const tags = new Map<string, Uint8Array>();
  const dataByLocation = new Map<string, Uint8Array>();
  for (let index = 0; index < tagCount; index++) {
    const recordOffset = HEADER_LENGTH + 4 + index * TAG_RECORD_LENGTH;
    const [offset, length] = [view.getUint32(recordOffset + 4), view.getUint32(recordOffset + 8)];
    const signature = decodeLatin1(profile, recordOffset, recordOffset + 4);
    const isOutputTable = OUTPUT_TAG_PATTERN.test(signature);
    const location = `${offset} ${length} ${isOutputTable}`;
    const source = getRange(profile, offset, offset + length);
    const data = dataByLocation.get(location) ?? (isOutputTable ? subsampleTable(source) : source);
    dataByLocation.set(location, data);
    if (!MEASUREMENT_TAGS.includes(signature)) tags.set(signature, data);
  }
  return tags;
}

/** Throws on a damaged profile. */
export function reduceSourceProfile(profile: Uint8Array): Uint8Array {
  const tags = readReducedTags(profile);
  const offsets = new Map<Uint8Array, number>();
  let length = HEADER_LENGTH + 4 + tags.size * TAG_RECORD_LENGTH;
  for (const data of new Set(tags.values())) {
    offsets.set(data, length);
    length += Math.ceil(data.length / 4) * 4;
  }
  // Viewers recognize common profiles, such as sRGB, by their exact bytes.
  if (length > profile.length * MAX_SIZE_RATIO) return profile;
  const records = [...tags].flatMap(([signature, data]) => [
    encodeLatin1(signature),
    encodeUint32s([offsets.get(data) ?? 0, data.length]),
  ]);
  const output = new Uint8Array(length);
  output.set(
    concatBytes([encodeUint32s([length]), profile.subarray(4, HEADER_LENGTH), encodeUint32s([tags.size]), ...records]),
  );
  offsets.forEach((offset, data) => output.set(data, offset));
  return output.fill(0, ...PROFILE_ID_RANGE);
}
