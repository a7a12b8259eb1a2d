import { rename } from 'node:fs/promises';
import path from 'node:path';
import { InvalidArgumentError, Option } from 'commander';
import type { CliContext, RegisterCommands } from '@/cli/context';
import { withPdfSource } from '@/cli/input';
import { addRewriteOptions, createIntegerParser, parseRect, type RewriteOptions } from '@/cli/options';
import { writeOutput } from '@/cli/output';
import { readSecret } from '@/cli/secrets';
import { printNotice, printProgress, printResult } from '@/cli/terminal';
import { SlimleafError, hasErrorCode } from '@/domain/errors';
import { HANDWRITING_FONT_FAMILIES, type HandwritingFontFamily } from '@/domain/fonts';
import type { Rect } from '@/domain/geometry';
import { MAX_PAGE_COUNT } from '@/domain/limits';
import type { CertificateSource } from '@/domain/security/certificate';
import { MAX_SIGNATURE_TEXT_LENGTH, type SignatureGraphic } from '@/domain/security/signature';
import type { SignatureApplication } from '@/domain/security/signatureApplication';
import { DEFAULT_TIMESTAMP_URL, isValidTimestampUrl } from '@/domain/security/timestamp';
import { WEB_CRYPTO, createHttpTimestampClient } from '@/services/signing/httpTimestampClient';
import { signFile, type SignFileContext } from '@/services/signing/signFile';

interface SignOptions extends RewriteOptions {
  text?: string;
  font: HandwritingFontFamily;
  image?: string;
  page?: number;
  rect?: Rect;
  certificate?: string;
  timestampUrl: string;
  timestamp: boolean;
}

interface OpenedCertificate {
  source: CertificateSource;
  subject: string;
}

function parseSignatureText(text: string): string {
  if (text.trim() && text.length <= MAX_SIGNATURE_TEXT_LENGTH) return text.trim();
  throw new InvalidArgumentError(`Expected 1 to ${MAX_SIGNATURE_TEXT_LENGTH} characters.`);
}

function parseTimestampUrl(text: string): string {
  if (isValidTimestampUrl(text)) return text;
  throw new InvalidArgumentError('Expected an https:// URL without credentials.');
}

async function openCertificate(filePath: string, { engine, signal }: CliContext): Promise<OpenedCertificate> {
  const passphrase = await readSecret(process.env.SLIMLEAF_PASSPHRASE, `Passphrase for ${path.basename(filePath)}`);
  const source = { uri: path.resolve(filePath), passphrase: passphrase ?? '' };
  try {
    return { source, subject: (await engine.run('security.inspectCertificate', source, { signal })).subject };
  } catch (error) {
    if (passphrase !== undefined || !hasErrorCode(error, 'wrongPassphrase')) throw error;
    throw new SlimleafError('wrongPassphrase', 'the certificate file requires a passphrase; set SLIMLEAF_PASSPHRASE');
  }
}

function selectGraphic(options: SignOptions, certificate: OpenedCertificate | undefined): SignatureGraphic {
  if (options.image) return { kind: 'image', imageUri: path.resolve(options.image) };
  const text = options.text ?? certificate?.subject;
  if (!text) throw new SlimleafError('invalidRequest', 'one of --text, --image and --certificate is required');
  return { kind: 'typed', text, font: options.font };
}

function createSigningContext({ engine, signal }: CliContext): SignFileContext {
  return {
    engine,
    signal,
    timestampClient: createHttpTimestampClient({ ...WEB_CRYPTO, fetch }),
    onTimestampStart: () => printProgress('Confirming the time…'),
    onTimestampError: ({ message }) => printNotice(`warning: time not verified: ${message}`),
  };
}

/** Without a certificate the token cannot go inside the file that it covers, so it is written beside it. */
async function writeProof(pdfPath: string, tokenBase64: string, { engine }: CliContext): Promise<string> {
  // --overwrite does not apply: an existing proof may be an earlier signer's, and cannot be obtained again.
  const target = { inputPath: pdfPath, suffix: '', extension: 'tsr' };
  const { outputPath } = await writeOutput(target, {}, (outputUri) =>
    engine.run('security.writeTimestampProof', { tokenBase64, outputUri }),
  );
  return outputPath;
}

async function signInput(inputPath: string, options: SignOptions, context: CliContext): Promise<void> {
  const certificate =
    options.certificate === undefined ? undefined : await openCertificate(options.certificate, context);
  const request = {
    graphic: selectGraphic(options, certificate),
    pageIndex: options.page === undefined ? undefined : options.page - 1,
    rect: options.rect,
    certificate: certificate?.source,
    removeSignatures: options.removeSignatures,
    serverUrl: options.timestamp ? options.timestampUrl : null,
  };
  const { outputPath, result } = await writeOutput({ inputPath, suffix: '-signed' }, options, async (stagedPath) => {
    const outputDirectoryUri = path.dirname(stagedPath);
    const { uri, application } = await withPdfSource(inputPath, (source) =>
      signFile({ ...request, source, outputDirectoryUri }, createSigningContext(context)),
    );
    await rename(uri, stagedPath);
    return application;
  });
  const certificateId = certificate?.source.uri ?? null;
  const application: SignatureApplication = { documentId: outputPath, signatureId: null, certificateId, ...result };
  const timeStatus = result.timeVerified ? `time verified by ${result.tsaName}` : 'time not verified';
  const lines = [`${outputPath}: signed on page ${result.page} at ${result.signedAt}, ${timeStatus}`];
  if (result.tsaTokenBase64 && !certificate) {
    lines.push(`${await writeProof(outputPath, result.tsaTokenBase64, context)}: proof of the time`);
  }
  printResult(options, application, lines.join('\n'));
}

export const registerSignCommand: RegisterCommands = (program, context) => {
  addRewriteOptions(program.command('sign'))
    .description('sign a PDF with a typed name, an image or a certificate')
    .argument('<input>', 'PDF file')
    .option('--text <name>', "name to write (default: the certificate's subject)", parseSignatureText)
    .addOption(
      new Option('--font <name>', 'handwriting font')
        .choices(HANDWRITING_FONT_FAMILIES)
        .default(HANDWRITING_FONT_FAMILIES[0]),
    )
    .addOption(new Option('--image <file>', 'image of a signature').conflicts('text'))
    .option(
      '--page <number>',
      'page (default: that of the first empty signature field, or the last)',
      createIntegerParser({ min: 1, max: MAX_PAGE_COUNT }),
    )
    .option('--rect <x,y,w,h>', 'area for the signature, in points from the top left of the page', parseRect)
    .option('--certificate <file>', '.p12 or .pfx file for a digital signature')
    .option('--timestamp-url <url>', 'RFC 3161 time server', parseTimestampUrl, DEFAULT_TIMESTAMP_URL)
    .addOption(new Option('--no-timestamp', "use this device's time and make no request").conflicts('timestampUrl'))
    .action((inputPath: string, options: SignOptions) => signInput(inputPath, options, context));
};
