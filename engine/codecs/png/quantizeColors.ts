import type { Bitmap } from '@/engine/codecs/bitmap';
import { processIndexes, processRanges } from '@/engine/codecs/kernels';
import { collectColors } from './colorTable';
import { MAX_PALETTE_COLOR_COUNT, type IndexedBitmap } from './palette';

/** An image with more distinct colours is a photograph. */
const MAX_SOURCE_COLOR_COUNT = 1 << 16;
/** An error shows more in a flat area, as a tint or a band, than on an edge. */
const FLAT_PIXEL_WEIGHT = 8;
/** Bounds the error of any one pixel, so that a small mark keeps its colour on a large, empty image. */
const PEAK_ERROR_FACTOR = 10;

interface Histogram {
  channelCount: number;
  colors: Uint8Array;
  weights: Int32Array;
}

/** Source colours that share one palette entry. */
interface Cluster {
  members: Uint16Array;
  color: number[];
  /** Weighted, and summed over members and channels. */
  squaredError: number;
  peakError: number;
  splitChannel: number;
  splitValue: number;
}

interface ChannelStatistics {
  mean: number;
  /** The channel's value in the cluster's colour. */
  value: number;
  squaredError: number;
  peakError: number;
}

/** A run of one colour is added at once. */
function addRowWeights(y: number, indices: Uint16Array, width: number, weights: Int32Array): void {
  const above = y > 0 ? width : 0;
  for (let offset = y * width, end = offset + width; offset < end;) {
    const index = indices[offset++];
    let weight = 1;
    for (; offset < end && indices[offset] === index; offset++) {
      weight += indices[offset - above] === index ? FLAT_PIXEL_WEIGHT : 1;
    }
    weights[index] += weight;
  }
}

function mapIndices(start: number, end: number, indices: Uint16Array, table: Uint8Array, output: Uint8Array): void {
  for (let offset = start; offset < end; offset++) output[offset] = table[indices[offset]];
}

function findHeaviestMember(members: Uint16Array, weights: Int32Array): number {
  let heaviest = 0;
  for (let index = 0, maxWeight = 0; index < members.length; index++) {
    const member = members[index];
    const weight = weights[member];
    if (weight <= maxWeight) continue;
    heaviest = member;
    maxWeight = weight;
  }
  return heaviest;
}

/** Adds the weight of each member to `valueWeights`, at its sample. `samples` has one every `stride` bytes. */
function addValueWeights(
  members: Uint16Array,
  samples: Uint8Array,
  stride: number,
  weights: Int32Array,
  valueWeights: Int32Array,
): void {
  for (let index = 0; index < members.length; index++) {
    valueWeights[samples[members[index] * stride]] += weights[members[index]];
  }
}

/** The value is the weighted mean, or exactly that of the heaviest member if it has most of the weight. */
function measureChannel(valueWeights: Int32Array, heaviestValue: number, heaviestWeight: number): ChannelStatistics {
  let totalWeight = 0;
  let sum = 0;
  let squareSum = 0;
  let min = 255;
  let max = 0;
  for (let sample = 0; sample < valueWeights.length; sample++) {
    if (valueWeights[sample] === 0) continue;
    totalWeight += valueWeights[sample];
    sum += valueWeights[sample] * sample;
    squareSum += valueWeights[sample] * sample * sample;
    min = Math.min(min, sample);
    max = sample;
  }
  const mean = sum / totalWeight;
  const value = Math.round(2 * heaviestWeight > totalWeight ? heaviestValue : mean);
  const squaredError = squareSum - 2 * value * sum + value * value * totalWeight;
  return { mean, value, squaredError, peakError: Math.max(value - min, max - value) };
}

function createCluster({ channelCount, colors, weights }: Histogram, members: Uint16Array): Cluster {
  const heaviest = findHeaviestMember(members, weights);
  const valueWeights = new Int32Array(256);
  const channels = Array.from({ length: channelCount }, (_, channel) => {
    addValueWeights(members, colors.subarray(channel), channelCount, weights, valueWeights.fill(0));
    return measureChannel(valueWeights, colors[heaviest * channelCount + channel], weights[heaviest]);
  });
  const errors = channels.map(({ squaredError }) => squaredError);
  const splitChannel = findMaxIndex(errors);
  return {
    members,
    color: channels.map(({ value }) => value),
    squaredError: errors.reduce((sum, error) => sum + error),
    peakError: Math.max(...channels.map(({ peakError }) => peakError)),
    splitChannel,
    splitValue: Math.floor(channels[splitChannel].mean),
  };
}

/** Moves the members whose sample is at most `splitValue` to the front, and returns their count. */
function partitionMembers(members: Uint16Array, samples: Uint8Array, stride: number, splitValue: number): number {
  let lowerCount = 0;
  for (let index = 0; index < members.length; index++) {
    const member = members[index];
    if (samples[member * stride] > splitValue) continue;
    members[index] = members[lowerCount];
    members[lowerCount++] = member;
  }
  return lowerCount;
}

function splitCluster(histogram: Histogram, { members, splitChannel, splitValue }: Cluster): Cluster[] {
  const lowerCount = partitionMembers(
    members,
    histogram.colors.subarray(splitChannel),
    histogram.channelCount,
    splitValue,
  );
  return [members.subarray(0, lowerCount), members.subarray(lowerCount)].map((half) => createCluster(histogram, half));
}

function findMaxIndex(values: number[]): number {
  return values.indexOf(Math.max(...values));
}

function clusterColors(histogram: Histogram, maxSquaredError: number, maxPeakError: number): Cluster[] | null {
  const clusters = [createCluster(histogram, Uint16Array.from(histogram.weights.keys()))];
  const squaredErrors = [clusters[0].squaredError];
  const peakErrors = [clusters[0].peakError];
  for (let [totalError] = squaredErrors; clusters.length <= MAX_PALETTE_COLOR_COUNT;) {
    const isMeanMet = totalError <= maxSquaredError;
    const worstIndex = findMaxIndex(isMeanMet ? peakErrors : squaredErrors);
    if (isMeanMet && peakErrors[worstIndex] <= maxPeakError) return clusters;
    const [lower, upper] = splitCluster(histogram, clusters[worstIndex]);
    totalError += lower.squaredError + upper.squaredError - squaredErrors[worstIndex];
    clusters.splice(worstIndex, 1, lower, upper);
    squaredErrors.splice(worstIndex, 1, lower.squaredError, upper.squaredError);
    peakErrors.splice(worstIndex, 1, lower.peakError, upper.peakError);
  }
  return null;
}

/**
 * Maps a grey or RGB bitmap, without dithering, to the fewest colours whose root mean square error per channel is
 * within the first of `maxErrors` that 256 colours can meet. Returns null if they meet none.
 */
export function quantizeColors(bitmap: Bitmap, maxErrors: number[]): IndexedBitmap | null {
  const { width, height, channelCount } = bitmap;
  const sourceIndices = new Uint16Array(width * height);
  const colors = collectColors(bitmap, MAX_SOURCE_COLOR_COUNT, sourceIndices);
  if (!colors) return null;
  const histogram = { channelCount, colors, weights: new Int32Array(colors.length / channelCount) };
  processIndexes(height, addRowWeights, sourceIndices, width | 0, histogram.weights);
  let clusters: Cluster[] | null = null;
  for (const maxError of maxErrors) {
    clusters ??= clusterColors(histogram, maxError ** 2 * bitmap.data.length, maxError * PEAK_ERROR_FACTOR);
  }
  if (!clusters) return null;
  const paletteIndices = new Uint8Array(histogram.weights.length);
  clusters.forEach(({ members }, clusterIndex) => members.forEach((member) => (paletteIndices[member] = clusterIndex)));
  const indices = new Uint8Array(sourceIndices.length);
  processRanges(indices.length, mapIndices, sourceIndices, paletteIndices, indices);
  return { width, height, channelCount, palette: Uint8Array.from(clusters.flatMap(({ color }) => color)), indices };
}
