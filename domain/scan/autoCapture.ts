import type { PageSighting } from './operations';
import { getQuadDistance, type Quad } from './quad';

export const STABLE_DURATION_MS = 1000;
export const MIN_SHARPNESS = 0.4;
/** How far a corner may drift, as a fraction of the frame, while the page counts as still. Hands tremble by less. */
const MAX_CORNER_DRIFT = 0.035;
/** Shorter than this, a missing page is a failed detection and not a page being changed. */
const MIN_ABSENCE_MS = 400;
/** Fingerprints this similar are one page. Once a page has left the view, a form like it is probably the next page. */
const SAME_PAGE_SIMILARITY = 0.7;
const RETURNED_PAGE_SIMILARITY = 0.93;
/** The noise in one value of a fingerprint, squared. It makes two blank pages similar. */
const NOISE_VARIANCE = 1;

/** `steadying` counts down to a capture, `ready` asks for one, and `captured` waits for the next page. */
export type CaptureStatus = 'searching' | 'steadying' | 'focusing' | 'ready' | 'captured';

export interface AutoCaptureState {
  status: CaptureStatus;
  /** The page in the latest frame. */
  page: PageSighting | null;
  /** Where the page was, or that there was none, when the view last changed, and the time of that frame. */
  anchor: { corners: Quad | null; timestampMs: number } | null;
  /** The fingerprint is null if the shutter came before a detection: the next page seen is then taken for it. */
  lastCapture: { fingerprint: number[] | null; hasLeftView: boolean } | null;
}

export const INITIAL_CAPTURE_STATE: AutoCaptureState = {
  status: 'searching',
  page: null,
  anchor: null,
  lastCapture: null,
};

/** Correlation: 1 for the same print, and near 0 for unrelated print. */
function compareFingerprints(first: number[], second: number[]): number {
  const getProduct = (left: number[], right: number[]): number =>
    left.reduce((sum, value, index) => sum + value * right[index] + NOISE_VARIANCE, 0);
  return getProduct(first, second) / Math.sqrt(getProduct(first, first) * getProduct(second, second));
}

function isAlreadyCaptured({ lastCapture }: AutoCaptureState, page: PageSighting): boolean {
  if (!lastCapture) return false;
  if (!lastCapture.fingerprint) return !lastCapture.hasLeftView;
  const minSimilarity = lastCapture.hasLeftView ? RETURNED_PAGE_SIMILARITY : SAME_PAGE_SIMILARITY;
  return compareFingerprints(lastCapture.fingerprint, page.fingerprint) >= minSimilarity;
}

function observeEmptyFrame(state: AutoCaptureState, timestampMs: number): AutoCaptureState {
  const anchor = state.anchor && !state.anchor.corners ? state.anchor : { corners: null, timestampMs };
  const hasLeftView = timestampMs - anchor.timestampMs >= MIN_ABSENCE_MS;
  const lastCapture = state.lastCapture && hasLeftView ? { ...state.lastCapture, hasLeftView } : state.lastCapture;
  return { status: 'searching', page: null, anchor, lastCapture };
}

/** Advances by one frame. Only timestamps measure time, so the rule holds at any frame rate. */
export function observeFrame(
  state: AutoCaptureState,
  page: PageSighting | null,
  timestampMs: number,
): AutoCaptureState {
  if (!page) return observeEmptyFrame(state, timestampMs);
  if (state.lastCapture && isAlreadyCaptured(state, page)) {
    const fingerprint = state.lastCapture.fingerprint ?? page.fingerprint;
    return { status: 'captured', page, anchor: null, lastCapture: { fingerprint, hasLeftView: false } };
  }
  const anchor =
    state.anchor?.corners && getQuadDistance(state.anchor.corners, page.corners) <= MAX_CORNER_DRIFT
      ? state.anchor
      : { corners: page.corners, timestampMs };
  if (timestampMs - anchor.timestampMs < STABLE_DURATION_MS) return { ...state, status: 'steadying', page, anchor };
  return { ...state, status: page.sharpness >= MIN_SHARPNESS ? 'ready' : 'focusing', page, anchor };
}

/** Records that the page in view was photographed, automatically or with the shutter. */
export function markCaptured(state: AutoCaptureState): AutoCaptureState {
  const lastCapture = { fingerprint: state.page?.fingerprint ?? null, hasLeftView: false };
  return { status: state.page ? 'captured' : 'searching', page: state.page, anchor: null, lastCapture };
}
