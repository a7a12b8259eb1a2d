import { PDFArray, PDFName, PDFNull, PDFRef, PDFStream, type PDFContext, type PDFDict, type PDFObject } from 'pdf-lib';
import { MAX_IMAGE_PIXEL_COUNT } from '@/domain/limits';
import { getBoolean, getEntry, getNumber, getNumbers, isString } from '@/engine/pdf/objects';
import { decodeStream, getFilters, type StreamFilter } from '@/engine/pdf/streams';
import { getStringBytes } from '@/engine/pdf/syntax/strings';
import { formatIndirectObject, formatObject } from '@/engine/pdf/writer/formatObject';
import { concatBytes } from '@/engine/runtime/bytes';
import {
  FIRST_DEPENDENCY_NUMBER,
  IMAGE_FILTERS,
  type ColorModel,
  type ImageSource,
  type ImageDescription,
  type ImageFilter,
  type StandaloneObject,
  type SourceColorSpace,
} from './imageSource';

const COMPONENT_COUNTS = new Map(
  Object.entries({ DeviceGray: 1, CalGray: 1, Separation: 1, DeviceRGB: 3, CalRGB: 3, Lab: 3, DeviceCMYK: 4 }),
);
const OTHER_FAMILIES = ['Lab', 'Separation', 'DeviceN'];
const MODELS_BY_COMPONENT_COUNT: Record<number, ColorModel> = { 1: 'grey', 2: 'other', 3: 'rgb', 4: 'cmyk' };
const BIT_DEPTHS = [1, 2, 4, 8, 16];

/** Returns the family name and the parameters of a colour space. */
function splitColorSpace(colorSpace: PDFObject | undefined): [string, ...(PDFObject | undefined)[]] {
  const [family, ...parameters] =
    colorSpace instanceof PDFArray ? colorSpace.asArray().map((_, index) => colorSpace.lookup(index)) : [colorSpace];
  return [family instanceof PDFName ? family.decodeText() : '', ...parameters];
}

/** Returns the colour space of the image's palette or, without one, of its samples. It may be a reference. */
export function getBaseColorSpace({ dict }: PDFStream): PDFObject | undefined {
  const colorSpace = getEntry(dict, 'ColorSpace');
  const isIndexed = colorSpace instanceof PDFArray && splitColorSpace(colorSpace)[0] === 'Indexed';
  return isIndexed ? colorSpace.get(1) : dict.get(PDFName.of('ColorSpace'));
}

function readPalette(table: PDFObject | undefined, length: number): Uint8Array {
  const bytes = table instanceof PDFStream ? decodeStream(table) : isString(table) && getStringBytes(table);
  if (!bytes || !(length > 0 && bytes.length >= length)) throw new Error(`the palette does not have ${length} bytes`);
  return bytes.slice(0, length);
}

function readBaseColorSpace(colorSpace: PDFObject | undefined): SourceColorSpace {
  const [family, parameter] = splitColorSpace(colorSpace);
  let componentCount = COMPONENT_COUNTS.get(family) ?? 0;
  if (family === 'ICCBased' && parameter instanceof PDFStream) componentCount = getNumber(parameter.dict, 'N') ?? 0;
  if (family === 'DeviceN' && parameter instanceof PDFArray) componentCount = parameter.size();
  if (!(componentCount in MODELS_BY_COMPONENT_COUNT)) {
    throw new Error(`colour space "${family}" with componentCount ${componentCount} is not supported`);
  }
  const model = OTHER_FAMILIES.includes(family) ? 'other' : MODELS_BY_COMPONENT_COUNT[componentCount];
  return { model, componentCount, isDevice: model !== 'other' && family.startsWith('Device'), palette: null };
}

function readColorSpace(colorSpace: PDFObject | undefined): SourceColorSpace {
  const [family, baseColorSpace, maxIndex, table] = splitColorSpace(colorSpace);
  if (family !== 'Indexed') return readBaseColorSpace(colorSpace);
  const base = readBaseColorSpace(baseColorSpace);
  if (base.componentCount === 2) throw new Error('a palette of 2 components is not supported');
  return { ...base, palette: readPalette(table, (Math.min(255, Number(maxIndex)) + 1) * base.componentCount) };
}

function formatStandalone(context: PDFContext, object: PDFObject): StandaloneObject {
  const outputRefs = new Map<PDFRef, PDFRef>();
  const renumberLeaf = (leaf: PDFObject): PDFObject => {
    if (!(leaf instanceof PDFRef)) return leaf;
    const outputRef = outputRefs.get(leaf) ?? PDFRef.of(FIRST_DEPENDENCY_NUMBER + outputRefs.size);
    outputRefs.set(leaf, outputRef);
    return outputRef;
  };
  const text = formatObject(object, renumberLeaf);
  const dependencies = Array.from(outputRefs, ([ref, outputRef]) =>
    concatBytes(formatIndirectObject(outputRef, context.lookup(ref) ?? PDFNull, null, renumberLeaf)),
  );
  return { text, dependencies };
}

function splitFilters(stream: PDFStream): {
  outerFilters: StreamFilter[];
  filter: ImageFilter | null;
  parameters: PDFDict | undefined;
} {
  const outerFilters = getFilters(stream);
  const filter = IMAGE_FILTERS.find((name) => name === outerFilters.at(-1)?.name) ?? null;
  const parameters = filter ? outerFilters.pop()?.parameters : undefined;
  return { outerFilters, filter, parameters };
}

function readDecodeRanges({ dict }: PDFStream, defaultMax: number): number[] | undefined {
  const ranges = getNumbers(dict, 'Decode');
  return ranges?.some((value, index) => value !== (index % 2) * defaultMax) ? ranges : undefined;
}

/** Throws if the image is malformed, too large or of an unsupported kind. */
export function describeImage(stream: PDFStream): ImageDescription {
  const { dict } = stream;
  const [width, height] = [getNumber(dict, 'Width') ?? 0, getNumber(dict, 'Height') ?? 0];
  if (
    ![width, height].every((length) => Number.isInteger(length) && length > 0) ||
    width * height > MAX_IMAGE_PIXEL_COUNT
  ) {
    throw new Error(`image size ${width} x ${height} is not supported`);
  }
  if (getNumber(dict, 'SMaskInData')) throw new Error('an opacity channel inside the image data is not supported');

  const { filter, parameters } = splitFilters(stream);
  const isStencil = getBoolean(dict, 'ImageMask') ?? false;
  const bitsPerComponent = isStencil ? 1 : (getNumber(dict, 'BitsPerComponent') ?? (filter === 'JPXDecode' ? 8 : 0));
  if (!BIT_DEPTHS.includes(bitsPerComponent)) throw new Error(`bitsPerComponent ${bitsPerComponent} is not valid`);
  const colorSpace = readColorSpace(isStencil ? PDFName.of('DeviceGray') : getEntry(dict, 'ColorSpace'));
  return {
    width,
    height,
    colorSpace,
    bitsPerComponent,
    isStencil,
    decodeRanges: readDecodeRanges(stream, colorSpace.palette ? 2 ** bitsPerComponent - 1 : 1),
    filter,
    predictor: {
      predictor: getNumber(parameters, 'Predictor') ?? 1,
      colors: getNumber(parameters, 'Colors') ?? 1,
      bitsPerComponent: getNumber(parameters, 'BitsPerComponent') ?? 8,
      columns: getNumber(parameters, 'Columns') ?? 1,
    },
    colorTransform: getNumber(parameters, 'ColorTransform'),
  };
}

/** `data` may be a view of the whole file. Throws as `describeImage` does, and if an outer filter cannot be decoded. */
export function readImageSource(stream: PDFStream): ImageSource {
  const { outerFilters, filter, parameters } = splitFilters(stream);
  const isBilevelFilter = filter === 'CCITTFaxDecode' || filter === 'JBIG2Decode';
  const pdfiumEntry = formatStandalone(
    stream.dict.context,
    (isBilevelFilter ? parameters : getBaseColorSpace(stream)) ?? PDFNull,
  );
  return { ...describeImage(stream), data: decodeStream(stream, outerFilters), pdfiumEntry };
}
