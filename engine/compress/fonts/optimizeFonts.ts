import { PDFName, type PDFDict, type PDFRef } from 'pdf-lib';
import { createDeflatedStream, getStoredData } from '@/engine/compress/structure/storedData';
import { rewriteFontsTask } from '@/engine/compress/structure/structureTasks';
import { createSubsetTag } from '@/engine/fonts/subsetTag';
import { getEntry, getName } from '@/engine/pdf/objects';
import { createFlateStream } from '@/engine/pdf/streams';
import { getTotalLength } from '@/engine/runtime/bytes';
import type { WorkerPool } from '@/engine/runtime/WorkerPool';
import { encodeUint16s } from '@/engine/fonts/binary';
import { PROGRAM_KEYS, type EmbeddedProgram, type ProgramUser } from './embeddedPrograms';
import type { DeflatedProgram } from './GlyphUse';

const SUBSET_TAG_PATTERN = /^[A-Z]{6}\+/;
/** Viewers know the encodings and metrics of these fonts by name. */
const STANDARD_TYPE1_PATTERN = /^(?:Arial|Courier|Helvetica|Times)/;
const SYMBOL_FONT_PATTERN = /Symbol|Dingbats/;
/** These list the glyphs of the source program. They are optional, and deprecated in PDF 2.0. */
const GLYPH_LIST_KEYS = ['CharSet', 'CIDSet'];
/** The decoded program, its parsed form and the output, relative to the stored size. */
const MEMORY_PER_STORED_BYTE = 10;
const STORED_BYTES_PER_MS = 3000;

/** The tag tells an editor that the program lacks glyphs. A font without widths gets them by its name, which stays. */
function addSubsetTag({ font, descendant, descriptor }: ProgramUser, tag: string): void {
  const isStandardFont =
    getName(font, 'Subtype') === 'Type1' && STANDARD_TYPE1_PATTERN.test(getName(font, 'BaseFont') ?? '');
  if (isStandardFont || (!descendant && !getEntry(font, 'Widths'))) return;
  const prefixName = (dictionary: PDFDict | undefined, key: string): void => {
    const name = getEntry(dictionary, key);
    if (!(name instanceof PDFName)) return;
    const text = name.asString().slice(1);
    if (SUBSET_TAG_PATTERN.test(text) || SYMBOL_FONT_PATTERN.test(text)) return;
    dictionary?.set(PDFName.of(key), PDFName.of(`${tag}+${text}`));
  };
  prefixName(font, 'BaseFont');
  prefixName(descendant, 'BaseFont');
  prefixName(descriptor, 'FontName');
}

function setGlyphIdMap({ descendant, selectorsByCid }: ProgramUser, relocations: Map<number, number>): void {
  if (!descendant) return;
  const { context } = descendant;
  const glyphIds = [0];
  selectorsByCid.forEach((glyphId, cid) => (glyphIds[cid] = relocations.get(glyphId) ?? 0));
  descendant.set(
    PDFName.of('CIDToGIDMap'),
    context.register(createFlateStream(context.obj({}), encodeUint16s(glyphIds))),
  );
}

/** Puts `output` in the place of its first source, and points the users of all its sources at it. */
function installProgram(programs: EmbeddedProgram[], output: DeflatedProgram): void {
  const { ref, stream, format } = programs[output.sources[0].index];
  const { context } = stream.dict;
  const subtype = format === 'type1' ? 'Type1C' : getName(stream.dict, 'Subtype');
  const dictionary = context.obj(format === 'trueType' ? { Length1: output.decodedLength } : { Subtype: subtype });
  context.assign(ref, createDeflatedStream(dictionary, output.bytes));
  const tag = createSubsetTag(output.bytes);
  for (const { index, relocations } of output.sources) {
    for (const user of programs[index].users) {
      for (const key of [...PROGRAM_KEYS, ...GLYPH_LIST_KEYS]) user.descriptor.delete(PDFName.of(key));
      user.descriptor.set(PDFName.of(format === 'trueType' ? 'FontFile2' : 'FontFile3'), ref);
      if (!programs[index].use.needsAllGlyphs) addSubsetTag(user, tag);
      if (relocations) setGlyphIdMap(user, relocations);
    }
  }
}

/** The name only nominates candidates for a merge: their glyphs decide. */
function groupByTypeface(programs: EmbeddedProgram[]): EmbeddedProgram[][] {
  const groups = new Map<string, EmbeddedProgram[]>();
  // Simple fonts go first, because only the glyphs of composite fonts can move to make room.
  for (const program of [...programs].sort(
    (first, second) => Number(second.use.hasSimpleFont) - Number(first.use.hasSimpleFont),
  )) {
    const key = `${program.format} ${getName(program.users[0].descriptor, 'FontName')?.replace(SUBSET_TAG_PATTERN, '')}`;
    const group = groups.get(key) ?? [];
    group.push(program);
    groups.set(key, group);
  }
  return [...groups.values()];
}

function getStoredLength(programs: EmbeddedProgram[]): number {
  return getTotalLength(programs.map(({ stream }) => stream.getContents()));
}

async function optimizeGroup(programs: EmbeddedProgram[], flateLevel: number, pool: WorkerPool): Promise<PDFRef[]> {
  const storedBytes = getStoredLength(programs);
  const outputs = await pool.runTask(
    rewriteFontsTask,
    () => ({
      format: programs[0].format,
      programs: programs.map(({ stream, use }) => ({ data: getStoredData(stream), use })),
      flateLevel,
    }),
    { memoryBytes: MEMORY_PER_STORED_BYTE * storedBytes, durationMs: storedBytes / STORED_BYTES_PER_MS },
  );
  const unchangedPrograms = new Set(programs);
  for (const output of outputs) {
    const sources = output.sources.map(({ index }) => programs[index]);
    if (output.bytes.length >= getStoredLength(sources)) continue;
    installProgram(programs, output);
    sources.forEach((source) => unchangedPrograms.delete(source));
  }
  return [...unchangedPrograms].map(({ ref }) => ref);
}

/** Subsets, merges and converts `programs` in place. Returns those that it left unchanged. */
export async function optimizeFonts(
  programs: EmbeddedProgram[],
  flateLevel: number,
  pool: WorkerPool,
): Promise<PDFRef[]> {
  const results = await Promise.all(groupByTypeface(programs).map((group) => optimizeGroup(group, flateLevel, pool)));
  return results.flat();
}
