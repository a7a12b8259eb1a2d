import { PDFDict, type PDFArray, type PDFContext, type PDFObject } from 'pdf-lib';
import { getRawElements, getRawEntry, setEntry } from '@/engine/pages/content/dictionaries';
import { getBoolean, getDictionaries, getDictionary, getName } from '@/engine/pdf/objects';

/** How a viewer opens the document. The first document decides. */
const VIEWER_KEYS = ['Lang', 'OpenAction', 'OutputIntents', 'PageLayout', 'ViewerPreferences'];

function collectDictionaries(parents: PDFDict[], key: string): PDFDict[] {
  return parents.flatMap((parent) => getDictionary(parent, key) ?? []);
}

function concatArrays(parents: PDFDict[], key: string): PDFArray | undefined {
  const elements = parents.flatMap((parent) => getRawElements(parent, key));
  return elements.length > 0 ? parents[0].context.obj(elements) : undefined;
}

/** Of two entries with one key, the earlier document's is kept. */
function uniteDictionaries(parents: PDFDict[], key: string): PDFDict | undefined {
  const entries = collectDictionaries(parents, key).flatMap((dictionary) => dictionary.entries());
  return entries.length > 0 ? PDFDict.fromMapWithContext(new Map(entries.reverse()), parents[0].context) : undefined;
}

/** Moves a document-wide default into `children`, since the merged document can have only one. */
function inheritEntry(children: PDFDict[], parent: PDFDict, key: string): void {
  children.forEach((child) => setEntry(child, key, getRawEntry(child, key) ?? getRawEntry(parent, key)));
}

/** Leaves out the /XFA of a static form, which describes one document; its fields are also in /Fields. */
function combineForms(context: PDFContext, forms: PDFDict[]): PDFObject | undefined {
  if (forms.length === 0) return undefined;
  for (const form of forms) ['DA', 'Q'].forEach((key) => inheritEntry(getDictionaries(form, 'Fields'), form, key));
  const resources = uniteDictionaries(forms, 'DR');
  setEntry(resources, 'Font', uniteDictionaries(collectDictionaries(forms, 'DR'), 'Font'));
  return context.register(
    context.obj({
      Fields: concatArrays(forms, 'Fields') ?? [],
      CO: concatArrays(forms, 'CO'),
      DA: getRawEntry(forms[0], 'DA'),
      DR: resources,
      NeedAppearances: forms.some((form) => getBoolean(form, 'NeedAppearances')) || undefined,
    }),
  );
}

function listHiddenLayers(properties: PDFDict): PDFObject[] {
  const configuration = getDictionary(properties, 'D');
  if (getName(configuration, 'BaseState') !== 'OFF') return getRawElements(configuration, 'OFF');
  const visibleLayers = new Set(getRawElements(configuration, 'ON'));
  return getRawElements(properties, 'OCGs').filter((layer) => !visibleLayers.has(layer));
}

function combineLayers(context: PDFContext, propertiesList: PDFDict[]): PDFObject | undefined {
  if (propertiesList.length === 0) return undefined;
  const configuration = context.obj({ OFF: propertiesList.flatMap(listHiddenLayers) });
  for (const key of ['Order', 'AS', 'RBGroups', 'Locked']) {
    setEntry(configuration, key, concatArrays(collectDictionaries(propertiesList, 'D'), key));
  }
  return context.obj({ OCGs: concatArrays(propertiesList, 'OCGs') ?? [], D: configuration });
}

function combineStructureTrees(context: PDFContext, catalogs: PDFDict[]): PDFObject | undefined {
  const roots = collectDictionaries(catalogs, 'StructTreeRoot');
  if (roots.length === 0) return undefined;
  // A tagged PDF has exactly one top-level element.
  const documentRef = context.nextRef();
  const rootRef = context.register(
    context.obj({
      Type: 'StructTreeRoot',
      K: documentRef,
      Namespaces: concatArrays(roots, 'Namespaces'),
      RoleMap: uniteDictionaries(roots, 'RoleMap'),
      ClassMap: uniteDictionaries(roots, 'ClassMap'),
    }),
  );
  context.assign(
    documentRef,
    context.obj({ Type: 'StructElem', S: 'Document', P: rootRef, K: concatArrays(roots, 'K') }),
  );
  for (const catalog of catalogs) {
    const elements = getDictionaries(getDictionary(catalog, 'StructTreeRoot'), 'K');
    elements.forEach((element) => setEntry(element, 'P', documentRef));
    inheritEntry(elements, catalog, 'Lang');
  }
  return rootRef;
}

/** Leaves out /Metadata: its conformance claims, such as PDF/A, hold for one input and not for the result. */
export function combineCatalogs(catalogs: PDFDict[]): PDFDict {
  const { context } = catalogs[0];
  const isTagged = collectDictionaries(catalogs, 'MarkInfo').some((markInfo) => getBoolean(markInfo, 'Marked'));
  const catalog = context.obj({
    AcroForm: combineForms(context, collectDictionaries(catalogs, 'AcroForm')),
    OCProperties: combineLayers(context, collectDictionaries(catalogs, 'OCProperties')),
    StructTreeRoot: combineStructureTrees(context, catalogs),
    MarkInfo: isTagged ? { Marked: true } : undefined,
    AF: concatArrays(catalogs, 'AF'),
    Threads: concatArrays(catalogs, 'Threads'),
    Extensions: uniteDictionaries(catalogs, 'Extensions'),
  });
  VIEWER_KEYS.forEach((key) => setEntry(catalog, key, getRawEntry(catalogs[0], key)));
  return catalog;
}
