import { fromByteArray } from 'base64-js';
import type { PDFDocument, PDFPage } from 'pdf-lib';
import type { Rect } from '@/domain/geometry';
import { assertCertificateValidity, type CertificateSource } from '@/domain/security/certificate';
import type { SignPdfRequest, SignPdfResult } from '@/domain/security/operations';
import { constrainRect, findFieldAt, fitRect } from '@/domain/security/placement';
import { getPdfaPart, removePdfaClaim } from '@/engine/pdf/conformance';
import { getDictionaries, getNumber, getStream } from '@/engine/pdf/objects';
import { hasDigitalSignature } from '@/engine/pdf/signatures';
import { loadPdf, writePdf } from '@/engine/pdf/storage';
import { concatBytes } from '@/engine/runtime/bytes';
import type { EngineHost } from '@/engine/runtime/host';
import {
  addSignatureField,
  addSignatureStamp,
  createAppearance,
  drawAppearance,
  setWidgetAppearance,
} from './appearance';
import { createArtwork, type Artwork } from './artwork';
import type { IncrementalUpdate } from './incrementalUpdate';
import { getCertificateInfo } from './pki/certificates';
import { openCredential, type Credential } from './pki/credential';
import { SHA_256, computeDigest } from './pki/digest';
import { decodeSignedData } from './pki/signedData';
import { beginSigningUpdate, resolveRegion } from './prepareSigning';
import { addSignatureValue, signUpdate } from './signatureValue';
import { listEmptyFields } from './signingOptions';

interface SigningJob {
  request: SignPdfRequest;
  update: IncrementalUpdate;
  artwork: Artwork;
  page: PDFPage;
  pageIndex: number;
  rect: Rect;
}

type SignedFile = Omit<SignPdfResult, 'summary' | 'pageIndex'> & { bytes: Uint8Array };

const RGB_COMPONENT_COUNT = 3;

async function loadCredential(host: EngineHost, source: CertificateSource, signedAt: string): Promise<Credential> {
  const credential = await openCredential(await host.readFile(source.uri), source.passphrase);
  assertCertificateValidity(getCertificateInfo(credential.certificate), new Date(signedAt));
  return credential;
}

/** The ink needs an RGB output intent, PDF/A-1 needs a /CIDSet in a font subset, and an image could hold anything. */
function keepsPdfaConformance(document: PDFDocument, { graphic }: SignPdfRequest): boolean {
  const hasRgbIntent = getDictionaries(document.catalog, 'OutputIntents').some(
    (intent) => getNumber(getStream(intent, 'DestOutputProfile')?.dict, 'N') === RGB_COMPONENT_COUNT,
  );
  return hasRgbIntent && (graphic.kind === 'drawn' || (graphic.kind === 'typed' && getPdfaPart(document) !== 1));
}

async function signWithGraphic({ request, update, artwork, page, rect }: SigningJob): Promise<SignedFile> {
  const appearance = createAppearance(page, artwork, rect);
  if (hasDigitalSignature(page.doc)) addSignatureStamp(page, appearance);
  else drawAppearance(page, appearance);
  const bytes = concatBytes([update.file.bytes, update.serializeUpdate().bytes]);
  return {
    bytes,
    rect,
    signerName: request.graphic.kind === 'typed' ? request.graphic.text : null,
    timestampSubject: { kind: 'fileDigest', sha256Base64: fromByteArray(await computeDigest(SHA_256, bytes)) },
    contentsRange: null,
  };
}

async function signWithCredential(job: SigningJob, credential: Credential): Promise<SignedFile> {
  const { request, update, artwork, page } = job;
  const emptyField = findFieldAt(listEmptyFields(page.doc), job);
  const rect = emptyField ? constrainRect(job.rect, emptyField.rect) : job.rect;
  const appearance = createAppearance(page, artwork, rect, emptyField?.rect);
  if (emptyField) setWidgetAppearance(page, emptyField.widget, appearance);
  const field = emptyField?.field ?? addSignatureField(page, appearance);
  const valueRef = await addSignatureValue(field, credential, new Date(request.signedAt));
  const signedUpdate = await signUpdate(update.file.bytes, update.serializeUpdate(), valueRef, credential);
  const signatureValue = decodeSignedData(signedUpdate.signature).signerInfos[0].signature.valueBlock.valueHexView;
  return {
    bytes: signedUpdate.bytes,
    rect,
    signerName: getCertificateInfo(credential.certificate).subject,
    timestampSubject: { kind: 'signatureValue', valueBase64: fromByteArray(signatureValue) },
    contentsRange: signedUpdate.contentsRange,
  };
}

export async function signPdf(host: EngineHost, request: SignPdfRequest): Promise<SignPdfResult> {
  const credential = request.certificate && (await loadCredential(host, request.certificate, request.signedAt));
  const sourceFile = await loadPdf(host, request.source);
  const region = resolveRegion(sourceFile.document, request);
  const update = await beginSigningUpdate(sourceFile, region, request);
  const { document } = update.file;
  // An earlier signature covers the metadata.
  if (!hasDigitalSignature(document) && !keepsPdfaConformance(document, request)) removePdfaClaim(document);

  const { pageIndex } = region;
  const artwork = await createArtwork(document.context, request.graphic, host);
  const page = document.getPage(pageIndex);
  const job = { request, update, artwork, page, pageIndex, rect: fitRect(artwork.size, region.rect) };
  const { bytes, ...result } = await (credential ? signWithCredential(job, credential) : signWithGraphic(job));
  return { ...result, pageIndex, summary: await writePdf(host, request.outputUri, update.file, [bytes]) };
}
