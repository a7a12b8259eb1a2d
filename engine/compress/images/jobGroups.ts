// A document with many images is estimated from a few, each of which stands for a group of similar ones.
import { sumBy } from '@/domain/compress/sums';
import type { ImageJob } from './imageJobs';
import { getCropRegion, getImageGeometry, type ImageSettings } from './imageSettings';

export interface JobGroup {
  representative: ImageJob;
  jobs: ImageJob[];
}

/** Downsampling packs more detail into each pixel, so the bytes fall more slowly than the pixel count. */
const AREA_EXPONENT = 0.75;

/** A guess that needs no decoding. It is rough, but wrong by about the same factor for similar images. */
export function guessOutputBytes({ sourceBytes, input }: ImageJob, settings: ImageSettings | null): number {
  const { placement, image } = input;
  if (!settings || !placement) return sourceBytes + 1;
  const { width, height, bitsPerComponent } = image.source;
  const source = { width, height, isBilevel: bitsPerComponent === 1 };
  const { size } = getImageGeometry(source, placement, getCropRegion(source, placement), settings);
  return sourceBytes * ((size.width * size.height) / (width * height)) ** AREA_EXPONENT + 1;
}

/** Orders by filter, then by bytes per pixel, which separates photographs from flat graphics. */
function compareJobs(first: ImageJob, second: ImageJob): number {
  const getFilter = ({ input }: ImageJob): string => input.image.source.filter ?? '';
  const getDensity = ({ sourceBytes, input: { image } }: ImageJob): number =>
    sourceBytes / (image.source.width * image.source.height);
  if (getFilter(first) !== getFilter(second)) return getFilter(first) < getFilter(second) ? -1 : 1;
  return getDensity(first) - getDensity(second);
}

/** Divides `jobs` into about `groupCount` groups, each with at least an equal share of the output at `settings`. */
export function groupJobs(jobs: ImageJob[], groupCount: number, settings: ImageSettings | null): JobGroup[] {
  const getWeight = (job: ImageJob): number => guessOutputBytes(job, settings);
  const minWeight = sumBy(jobs, getWeight) / groupCount;
  const isOwnGroup = (job: ImageJob): boolean => jobs.length <= groupCount || getWeight(job) >= minWeight;
  const memberLists = jobs.filter(isOwnGroup).map((job) => [job]);
  let weight = Infinity;
  for (const job of jobs.filter((job) => !isOwnGroup(job)).sort(compareJobs)) {
    if (weight >= minWeight) {
      memberLists.push([]);
      weight = 0;
    }
    memberLists[memberLists.length - 1].push(job);
    weight += getWeight(job);
  }
  return memberLists.map((members) => {
    let remainingWeight = sumBy(members, getWeight) / 2;
    const median = members.find((job) => (remainingWeight -= getWeight(job)) <= 0);
    return { representative: median ?? members[0], jobs: members };
  });
}
