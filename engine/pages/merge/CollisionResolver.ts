import { PDFName, PDFNumber, type PDFDict } from 'pdf-lib';
import { listDestinationEntries } from '@/engine/pages/content/destinations';
import { getRawEntry, setEntry } from '@/engine/pages/content/dictionaries';
import { getNextStructureKey, type SourceContent } from '@/engine/pages/content/DocumentContent';
import { createKeyString, toNameKey, type NameTree } from '@/engine/pages/content/trees';
import { getArray, getDictionary, getEntry, getName, getNumber, getText } from '@/engine/pdf/objects';
import { createTextString } from '@/engine/pdf/syntax/strings';
import { UniqueNames } from './UniqueNames';

type Replacements = Map<string | undefined, string>;

const FONT_OPERAND_PATTERN = /\/([^\s/]+)(?=\s+\S+\s+Tf)/g;

function replaceTreeKeys(tree: NameTree, replacements: Map<string, string>): void {
  for (const [name, replacement] of replacements) {
    const value = tree.get(name);
    if (value) tree.set(replacement, value).delete(name);
  }
}

function replaceNameEntry(dictionary: PDFDict, key: string, replacements: Replacements): void {
  const replacement = replacements.get(toNameKey(getEntry(dictionary, key)));
  if (replacement) setEntry(dictionary, key, createKeyString(replacement));
}

/** Such a field's name starts its descendants' qualified names. Viewers also accept one that /Fields omits. */
function isTopLevelNamedField(dictionary: PDFDict): boolean {
  if (!getEntry(dictionary, 'T')) return false;
  const isField =
    getEntry(dictionary, 'FT') || getEntry(dictionary, 'Kids') || getName(dictionary, 'Subtype') === 'Widget';
  const ancestors = new Set([getDictionary(dictionary, 'Parent')]);
  for (const ancestor of ancestors) ancestors.add(getDictionary(ancestor, 'Parent'));
  return Boolean(isField) && ![...ancestors].some((ancestor) => getEntry(ancestor, 'T'));
}

/** Changes each document of a merge so that none of its names or keys is one that an earlier document uses. */
export class CollisionResolver {
  private readonly namespaces = new Map<string, UniqueNames>();
  private nextStructureKey = 0;

  resolveCollisions(content: SourceContent): void {
    content.nameTrees.forEach((tree, key) => {
      if (key === 'Dests') this.renameDestinations(tree, content.dictionaries);
      else replaceTreeKeys(tree, this.reserveNames(key, tree.keys()));
    });
    this.renameFields(content);
    this.renameFormFonts(content);
    this.renameStructureIds(content);
    this.offsetStructureKeys(content);
  }

  private reserveNames(namespace: string, names: Iterable<string>): Map<string, string> {
    const uniqueNames = this.namespaces.get(namespace) ?? new UniqueNames();
    this.namespaces.set(namespace, uniqueNames);
    return uniqueNames.reserveNames(names);
  }

  private renameDestinations(tree: NameTree, dictionaries: PDFDict[]): void {
    const entries = listDestinationEntries(dictionaries);
    // Reserving undefined names too keeps a broken link from opening a page of another document.
    const linkedNames = entries.flatMap(({ dictionary, key }) => toNameKey(getEntry(dictionary, key)) ?? []);
    const replacements = this.reserveNames('Dests', [...tree.keys(), ...linkedNames]);
    replaceTreeKeys(tree, replacements);
    entries.forEach(({ dictionary, key }) => replaceNameEntry(dictionary, key, replacements));
  }

  /** Fields with one qualified name share one value. */
  private renameFields({ dictionaries }: SourceContent): void {
    const fields = dictionaries.filter(isTopLevelNamedField);
    const names = fields.map((field) => getText(field, 'T') ?? '');
    const replacements = this.reserveNames('fields', names);
    fields.forEach((field, index) => {
      const replacement = replacements.get(names[index]);
      if (replacement) setEntry(field, 'T', createTextString(replacement));
    });
  }

  /** A default appearance string names a font in the form's single resource dictionary. */
  private renameFormFonts({ catalog, dictionaries }: SourceContent): void {
    const form = getDictionary(catalog, 'AcroForm');
    // Pages can share these two dictionaries, so the changes are made to copies.
    const resources = getDictionary(form, 'DR')?.clone();
    const fonts = getDictionary(resources, 'Font')?.clone();
    const replacements = this.reserveNames('formFonts', fonts?.keys().map((key) => key.decodeText()) ?? []);
    if (replacements.size === 0) return;
    setEntry(form, 'DR', resources);
    setEntry(resources, 'Font', fonts);
    for (const [name, replacement] of replacements) {
      setEntry(fonts, replacement, getRawEntry(fonts, name));
      setEntry(fonts, name, undefined);
    }
    const replaceOperand = (operand: string, encodedName: string): string => {
      const replacement = replacements.get(PDFName.of(encodedName).decodeText());
      return replacement ? PDFName.of(replacement).asString() : operand;
    };
    for (const dictionary of dictionaries) {
      const appearance = toNameKey(getEntry(dictionary, 'DA'))?.replace(FONT_OPERAND_PATTERN, replaceOperand);
      if (appearance) setEntry(dictionary, 'DA', createKeyString(appearance));
    }
  }

  /** A table cell lists the identifiers of its header cells in /Headers. */
  private renameStructureIds({ structureIds, dictionaries }: SourceContent): void {
    const replacements = this.reserveNames('structureIds', structureIds.keys());
    if (replacements.size === 0) return;
    replaceTreeKeys(structureIds, replacements);
    for (const dictionary of dictionaries) {
      replaceNameEntry(dictionary, 'ID', replacements);
      const headers = getArray(dictionary, 'Headers');
      headers?.asArray().forEach((header, index) => {
        const replacement = replacements.get(toNameKey(header) ?? '');
        if (replacement) headers.set(index, createKeyString(replacement));
      });
    }
  }

  private offsetStructureKeys(content: SourceContent): void {
    const offset = this.nextStructureKey;
    this.nextStructureKey += getNextStructureKey(content);
    content.structureParents = new Map([...content.structureParents].map(([key, value]) => [key + offset, value]));
    for (const dictionary of content.dictionaries) {
      for (const entryKey of ['StructParent', 'StructParents']) {
        const key = getNumber(dictionary, entryKey);
        if (key === undefined) continue;
        // A key without an entry would name an element of another document.
        const isDefined = content.structureParents.has(key + offset);
        setEntry(dictionary, entryKey, isDefined ? PDFNumber.of(key + offset) : undefined);
      }
    }
  }
}
