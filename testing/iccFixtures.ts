import { encodeUint32 } from '@/engine/codecs/integers';
import { encodeLatin1 } from '@/engine/runtime/bytes';

const HEADER_LENGTH = 128;
const TAG_LENGTH = 20;
const D50_WHITE = [0.9642, 1, 0.8249];

const encodeFixedPoint = (values: number[]) => values.flatMap((value) => encodeUint32(Math.round(value * 65536)));
const createXyzTag = (values: number[]) => [...encodeLatin1('XYZ \0\0\0\0'), ...encodeFixedPoint(values)];

/** An RGB display profile with its red and blue primaries swapped, so that losing it changes every colour. */
export function createSwappedRgbProfile() {
  const gammaTag = [...encodeLatin1('curv\0\0\0\0'), ...encodeUint32(1), 2, 51, 0, 0, 0, 0, 0, 0];
  const tags = Object.entries({
    wtpt: createXyzTag(D50_WHITE),
    rXYZ: createXyzTag([0.1431, 0.0606, 0.7141]),
    gXYZ: createXyzTag([0.3851, 0.7169, 0.0971]),
    bXYZ: createXyzTag([0.4361, 0.2225, 0.0139]),
    rTRC: gammaTag,
    gTRC: gammaTag,
    bTRC: gammaTag,
  });
  const dataOffset = HEADER_LENGTH + 4 + 12 * tags.length;
  const profile = new Uint8Array(dataOffset + TAG_LENGTH * tags.length);
  profile.set([...encodeUint32(profile.length), 0, 0, 0, 0, 2, 0x10, 0, 0, ...encodeLatin1('mntrRGB XYZ ')]);
  profile.set(encodeLatin1('acsp'), 36);
  profile.set(encodeFixedPoint(D50_WHITE), 68);
  profile.set(encodeUint32(tags.length), HEADER_LENGTH);
  tags.forEach(([signature, data], index) => {
    const offset = dataOffset + TAG_LENGTH * index;
    profile.set(
      [...encodeLatin1(signature), ...[offset, TAG_LENGTH].flatMap(encodeUint32)],
      HEADER_LENGTH + 4 + 12 * index,
    );
    profile.set(data, offset);
  });
  return profile;
}
