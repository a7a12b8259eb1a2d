import type { Bitmap } from '@/engine/codecs/bitmap';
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
  weights: Float64Array;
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

function measureWeights(indices: Uint16Array, width: number, colorCount: number): Float64Array {
  const weights = new Float64Array(colorCount);
  for (let offset = 0; offset < indices.length; offset++) {
    const index = indices[offset];
    const isFlat = offset >= width && indices[offset - 1] === index && indices[offset - width] === index;
    weights[index] += isFlat ? FLAT_PIXEL_WEIGHT : 1;
  }
  return weights;
}

/** The cluster's colour is its weighted mean, or exactly the member that has most of its weight. */
function createCluster({ channelCount, colors, weights }: Histogram, members: Uint16Array): Cluster {
  let totalWeight = 0;
  let heaviest = members[0];
  for (let index = 0; index < members.length; index++) {
    totalWeight += weights[members[index]];
    if (weights[members[index]] > weights[heaviest]) heaviest = members[index];
  }
  const cluster: Cluster = { members, color: [], squaredError: 0, peakError: 0, splitChannel: 0, splitValue: 0 };
  let maxChannelError = 0;
  for (let channel = 0; channel < channelCount; channel++) {
    let [sum, squareSum, min, max] = [0, 0, 255, 0];
    for (let index = 0; index < members.length; index++) {
      const sample = colors[members[index] * channelCount + channel];
      sum += weights[members[index]] * sample;
      squareSum += weights[members[index]] * sample * sample;
      min = Math.min(min, sample);
      max = Math.max(max, sample);
    }
    const mean = sum / totalWeight;
    const value = 2 * weights[heaviest] > totalWeight ? colors[heaviest * channelCount + channel] : Math.round(mean);
    const channelError = squareSum - 2 * value * sum + value * value * totalWeight;
    cluster.color.push(value);
    cluster.squaredError += channelError;
    cluster.peakError = Math.max(cluster.peakError, value - min, max - value);
    if (channelError > maxChannelError) [cluster.splitChannel, cluster.splitValue] = [channel, mean];
    maxChannelError = Math.max(maxChannelError, channelError);
  }
  return cluster;
}

/** Partitions the members in place. */
function splitCluster(histogram: Histogram, { members, splitChannel, splitValue }: Cluster): Cluster[] {
  let lowerCount = 0;
  for (let index = 0; index < members.length; index++) {
    const member = members[index];
    if (histogram.colors[member * histogram.channelCount + splitChannel] > splitValue) continue;
    members[index] = members[lowerCount];
    members[lowerCount++] = member;
  }
  return [members.subarray(0, lowerCount), members.subarray(lowerCount)].map((half) => createCluster(histogram, half));
}

function findLargestCluster(clusters: Cluster[], measure: 'squaredError' | 'peakError'): Cluster {
  return clusters.reduce((largest, cluster) => (cluster[measure] > largest[measure] ? cluster : largest));
}

function clusterColors(histogram: Histogram, maxSquaredError: number, maxPeakError: number): Cluster[] | null {
  const clusters = [
    createCluster(
      histogram,
      new Uint16Array(histogram.weights.length).map((_, index) => index),
    ),
  ];
  while (clusters.length <= MAX_PALETTE_COLOR_COUNT) {
    const isMeanMet = clusters.reduce((total, { squaredError }) => total + squaredError, 0) <= maxSquaredError;
    const worst = findLargestCluster(clusters, isMeanMet ? 'peakError' : 'squaredError');
    if (isMeanMet && worst.peakError <= maxPeakError) return clusters;
    clusters.splice(clusters.indexOf(worst), 1, ...splitCluster(histogram, worst));
  }
  return null;
}

/**
 * Maps a grey or RGB bitmap, without dithering, to the fewest colours whose root mean square error per channel is
 * at most `maxError`. Returns null if 256 colours are not enough.
 */
export function quantizeColors(bitmap: Bitmap, maxError: number): IndexedBitmap | null {
  const { width, height, channelCount } = bitmap;
  const sourceIndices = new Uint16Array(width * height);
  const colors = collectColors(bitmap, MAX_SOURCE_COLOR_COUNT, sourceIndices);
  if (!colors) return null;
  const weights = measureWeights(sourceIndices, width, colors.length / channelCount);
  const maxSquaredError = maxError ** 2 * bitmap.data.length;
  const clusters = clusterColors({ channelCount, colors, weights }, maxSquaredError, maxError * PEAK_ERROR_FACTOR);
  if (!clusters) return null;
  const paletteIndices = new Uint8Array(weights.length);
  clusters.forEach(({ members }, clusterIndex) => members.forEach((member) => (paletteIndices[member] = clusterIndex)));
  const indices = new Uint8Array(sourceIndices.length);
  for (let offset = 0; offset < indices.length; offset++) indices[offset] = paletteIndices[sourceIndices[offset]];
  return { width, height, channelCount, palette: Uint8Array.from(clusters.flatMap(({ color }) => color)), indices };
}
