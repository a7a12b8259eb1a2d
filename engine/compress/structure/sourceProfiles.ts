import { PDFArray, PDFDict, PDFName, PDFStream, type PDFObject } from 'pdf-lib';
import { getElements, getNumber, getStream } from '@/engine/pdf/objects';

const ICC_BASED = PDFName.of('ICCBased');
/** Colours are converted into a group's blending space, and into the default spaces that stand in for one. */
const DESTINATION_KEYS = ['CS', 'DefaultCMYK', 'DefaultRGB'];
/** A smaller profile has no lookup table worth reducing. */
const MIN_STORED_BYTES = 10_000;

function isLargeProfile(object: PDFObject | undefined): boolean {
  return (
    object instanceof PDFStream &&
    getNumber(object.dict, 'N') !== undefined &&
    object.getContentsSize() > MIN_STORED_BYTES
  );
}

/** Returns the large ICC profiles that colours are only converted from. On screen, that includes an output intent. */
export function findSourceProfiles(objects: PDFObject[], isForScreen: boolean): Set<PDFObject | undefined> {
  if (!objects.some(isLargeProfile)) return new Set();
  const profiles = new Set<PDFObject | undefined>();
  const destinations = new Set<PDFObject | undefined>();
  const visitObject = (object: PDFObject): void => {
    if (object instanceof PDFStream) {
      visitObject(object.dict);
    } else if (object instanceof PDFArray) {
      if (object.get(0) === ICC_BASED) profiles.add(object.lookup(1));
      object.asArray().forEach(visitObject);
    } else if (object instanceof PDFDict) {
      DESTINATION_KEYS.flatMap((key) => getElements(object, key)).forEach((element) => destinations.add(element));
      (isForScreen ? profiles : destinations).add(getStream(object, 'DestOutputProfile'));
      object.values().forEach(visitObject);
    }
  };
  objects.forEach(visitObject);
  return new Set([...profiles].filter((profile) => isLargeProfile(profile) && !destinations.has(profile)));
}
