import { containsPoint, getQuadDistance, type Quad } from '@/domain/scan/quad';
import { findCandidates } from './candidates';
import type { EdgeMap } from './edgeMap';
import { scorePage } from './pageScore';
import { findSegments } from './segments';
import { isPrintedOnPage } from './surroundings';

const MIN_PAGE_ODDS = 0.4;
/** Of several objects that look like a page, the user means the one that the camera is aimed at. */
const CENTER_ODDS_FACTOR = 55;
const FINALIST_COUNT = 12;

interface Outline {
  quad: Quad;
  odds: number;
}

/** Returns the outline with the least expected error, so that near ties go to the one that most others agree with. */
function selectConsensus(outlines: Outline[]): Quad {
  const finalists = outlines.sort((first, second) => second.odds - first.odds).slice(0, FINALIST_COUNT);
  const expectedErrors = finalists.map(({ quad }) =>
    finalists.reduce((sum, other) => sum + other.odds * getQuadDistance(other.quad, quad), 0),
  );
  return finalists[expectedErrors.indexOf(Math.min(...expectedErrors))].quad;
}

/** The odds of all candidates add up, because a pile of sheets has several plausible outlines and is still a page. */
function selectOutline(edges: EdgeMap, outlines: Outline[]): Quad | null {
  if (outlines.reduce((sum, { odds }) => sum + odds, 0) < MIN_PAGE_ODDS) return null;
  const center = { x: edges.width / 2, y: edges.height / 2 };
  const selected = selectConsensus(
    outlines.map(({ quad, odds }) => ({ quad, odds: containsPoint(quad, center) ? odds * CENTER_ODDS_FACTOR : odds })),
  );
  if (!isPrintedOnPage(edges, selected)) return selected;
  const enclosingOutlines = outlines.filter(({ quad }) => selected.every((corner) => containsPoint(quad, corner)));
  return selectOutline(edges, enclosingOutlines);
}

export function selectPage(edges: EdgeMap): Quad | null {
  const outlines = findCandidates(edges, findSegments(edges)).map((quad) => ({
    quad,
    odds: Math.exp(scorePage(edges, quad)),
  }));
  return selectOutline(edges, outlines);
}
