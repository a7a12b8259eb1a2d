import { readCff } from './cff/readCff';
import { createCffSubset, mergeCff, writeCffSubset, type CffSubset, type GlyphSource } from './cff/subsetCff';
import type { GlyphUse, ProgramSource, RewrittenProgram } from './GlyphUse';
import { mergeTrueType } from './truetype/mergeTrueType';
import { getTable, readTables, writeTables } from '@/engine/fonts/truetype/sfnt';
import {
  readTrueTypeSubset,
  removeUnusedTables,
  writeTrueTypeSubset,
  type TrueTypeSubset,
} from './truetype/subsetTrueType';
import { readType1 } from './type1/readType1';

export type ProgramFormat = 'trueType' | 'type1' | 'cff' | 'openType';

export interface SourceProgram {
  bytes: Uint8Array;
  use: GlyphUse;
}

interface Subsetter<Subset> {
  /** Returns the finished program if it takes no part in merging. */
  readSubset(source: SourceProgram): Subset | Uint8Array;
  mergeSubsets(target: Subset, source: Subset): Omit<ProgramSource, 'index'> | null;
  writeSubset(subset: Subset): Uint8Array;
}

const OPENTYPE_TAGS = ['CFF ', 'cmap', 'head', 'hhea', 'hmtx', 'maxp', 'name', 'OS/2', 'post'];
/** Keeps the time linear for a merged document with thousands of incompatible subsets of one font. */
const MAX_MERGE_ATTEMPT_COUNT = 16;

const TRUETYPE_SUBSETTER: Subsetter<TrueTypeSubset> = {
  readSubset: ({ bytes, use }) => readTrueTypeSubset(bytes, use) ?? removeUnusedTables(bytes),
  mergeSubsets: mergeTrueType,
  writeSubset: writeTrueTypeSubset,
};

function createCffSubsetter(readSource: (bytes: Uint8Array) => GlyphSource): Subsetter<CffSubset> {
  return {
    readSubset: ({ bytes, use }) => createCffSubset(readSource(bytes), use),
    mergeSubsets: (target, source) => (mergeCff(target, source) ? {} : null),
    writeSubset: writeCffSubset,
  };
}

function subsetOpenType({ bytes, use }: SourceProgram): Uint8Array {
  const tables = readTables(bytes, OPENTYPE_TAGS);
  // A simple font may select glyphs by name or through `cmap`, depending on the viewer.
  if (use.hasSimpleFont || use.needsAllGlyphs || !tables.has('CFF ')) return removeUnusedTables(bytes);
  const subset = createCffSubset(readCff(getTable(tables, 'CFF ')), use, true);
  return writeTables(tables.set('CFF ', writeCffSubset(subset)));
}

/** Viewers repair damaged fonts in different ways, so a font that fails to parse is left as it is. */
function tryReadSubset<Subset>(subsetter: Subsetter<Subset>, source: SourceProgram): Subset | Uint8Array | null {
  try {
    return subsetter.readSubset(source);
  } catch {
    return null;
  }
}

function rewriteWith<Subset>(subsetter: Subsetter<Subset>, programs: SourceProgram[]): RewrittenProgram[] {
  const finishedPrograms: RewrittenProgram[] = [];
  const groups: { subset: Subset; sources: ProgramSource[] }[] = [];
  const addToGroup = (subset: Subset, index: number): void => {
    for (const group of groups.slice(-MAX_MERGE_ATTEMPT_COUNT)) {
      const merge = subsetter.mergeSubsets(group.subset, subset);
      if (!merge) continue;
      group.sources.push({ index, ...merge });
      return;
    }
    groups.push({ subset, sources: [{ index }] });
  };
  programs.forEach((program, index) => {
    const subset = tryReadSubset(subsetter, program);
    if (subset instanceof Uint8Array) finishedPrograms.push({ bytes: subset, sources: [{ index }] });
    else if (subset) addToGroup(subset, index);
  });
  return [
    ...finishedPrograms,
    ...groups.map(({ subset, sources }) => ({ bytes: subsetter.writeSubset(subset), sources })),
  ];
}

/** Subsets programs of one format, and merges those that are compatible. Type 1 programs become CFF. */
export function rewritePrograms(format: ProgramFormat, programs: SourceProgram[]): RewrittenProgram[] {
  if (format === 'trueType') return rewriteWith(TRUETYPE_SUBSETTER, programs);
  if (format === 'type1') return rewriteWith(createCffSubsetter(readType1), programs);
  const subsetter = createCffSubsetter(readCff);
  return rewriteWith(format === 'cff' ? subsetter : { ...subsetter, readSubset: subsetOpenType }, programs);
}
