import type { PDFDict, PDFName, PDFRef, PDFStream } from 'pdf-lib';
import type { Matrix, Rect } from '@/domain/geometry';

export const RESOURCE_CATEGORIES = [
  'Font',
  'XObject',
  'ExtGState',
  'ColorSpace',
  'Pattern',
  'Shading',
  'Properties',
] as const;
export type ResourceCategory = (typeof RESOURCE_CATEGORIES)[number];

/** Where content draws an image or other content. */
export interface Placement {
  /** From the space of what is drawn to the space of the content that draws it. */
  matrix: Matrix;
  /** Contains the clip, in the space of the content that draws. Null when the clip is empty. */
  clipBox: Rect | null;
  /** In a soft mask, or with overprinting or a blend mode: the result depends on the colour space of what is drawn. */
  isColorSpaceFixed: boolean;
}

export interface ImagePlacement extends Placement {
  imageRef: PDFRef;
}

export interface NodePlacement extends Placement {
  node: ContentNode;
  /** A pattern cell or a glyph: `matrix` gives its scale, but not its positions. */
  isRepeated: boolean;
}

/** The content of a page, a form, a tiling pattern, or all the glyphs of a Type 3 font. */
export interface ContentNode {
  /** The streams of a page are one sequence of operators. Any others each start from the initial state. */
  isPage: boolean;
  streams: PDFStream[];
  /** Its own or, lacking those, the resources of the content that draws it. */
  resources: PDFDict | undefined;
  /** The names that it uses, by the category dictionary that defines them. */
  usedNames: Map<PDFDict, Set<PDFName>>;
  /** The names that it uses and `resources` lacks. Viewers look for them in the enclosing content's resources. */
  missingNames: Set<PDFName>;
  images: ImagePlacement[];
  children: NodePlacement[];
  /** Paths, shadings, inline images and visible text. */
  paintCount: number;
  /** It shows text in a font that the enclosing content selected. */
  inheritsFont: boolean;
  /** False if it is undecodable or malformed, in which case it may use anything in `resources`. */
  isScanned: boolean;
}

/** The strings shown in one font. */
export interface ShownCodes {
  /** 1 at each byte value that occurs. */
  byteFlags: Uint8Array;
  /** For a composite font, the strings split into big-endian pairs. */
  bytePairs: Set<number>;
  hasOddLengthString: boolean;
}

const MAX_COORDINATE = 1e12;

export const UNBOUNDED_BOX: Rect = {
  x: -MAX_COORDINATE,
  y: -MAX_COORDINATE,
  width: 2 * MAX_COORDINATE,
  height: 2 * MAX_COORDINATE,
};

export function createContentNode(streams: PDFStream[], resources: PDFDict | undefined, isPage: boolean): ContentNode {
  return {
    isPage,
    streams,
    resources,
    usedNames: new Map(),
    missingNames: new Set(),
    images: [],
    children: [],
    paintCount: 0,
    inheritsFont: false,
    isScanned: false,
  };
}

/** Returns `roots` and everything that they draw, each once. */
export function collectNodes(roots: Iterable<ContentNode>): Set<ContentNode> {
  const nodes = new Set(roots);
  for (const node of nodes) node.children.forEach((child) => nodes.add(child.node));
  return nodes;
}
