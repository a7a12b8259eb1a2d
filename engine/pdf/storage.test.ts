import { decodeLatin1 } from '@/engine/runtime/bytes';
import { MemoryHost } from '@/testing/memoryHost';
import { addSignatureField, createTextPdf, encryptPdf } from '@/testing/pdfFixtures';
import { getPixel, readPageTexts, renderPdfPage } from '@/testing/pdfInspection';
import { loadPdf, loadPdfForRewrite, savePdf, writePdf } from './storage';
import { serializePdf } from './writer/serializePdf';

async function rewritePdf(bytes: Uint8Array, { password = '', removeSignatures = false } = {}) {
  const host = new MemoryHost();
  const file = await loadPdfForRewrite(host, { source: { uri: host.addFile(bytes), password }, removeSignatures });
  return { summary: await savePdf(host, 'output', file), output: await host.readFile('output') };
}

describe('rewriting a signed PDF', () => {
  it('is refused without consent', async () => {
    const signed = await addSignatureField(await createTextPdf());
    await expect(rewritePdf(signed)).rejects.toMatchObject({ code: 'signaturePresent' });
  });

  it('removes the signature with consent', async () => {
    const { summary } = await rewritePdf(await addSignatureField(await createTextPdf()), { removeSignatures: true });
    expect(summary.hasDigitalSignature).toBe(false);
  });

  it('keeps the visible appearance of the signature', async () => {
    const { output } = await rewritePdf(await addSignatureField(await createTextPdf()), { removeSignatures: true });
    expect(getPixel(await renderPdfPage(output), 200, 842 - 125)).toEqual([0, 0, 255]);
  });
});

describe('rewriting an encrypted PDF', () => {
  it('requires a password', async () => {
    const encrypted = await encryptPdf(await createTextPdf(), 'abcd');
    await expect(rewritePdf(encrypted)).rejects.toMatchObject({ code: 'passwordRequired' });
  });

  it('rejects a wrong password', async () => {
    const encrypted = await encryptPdf(await createTextPdf(), 'abcd');
    await expect(rewritePdf(encrypted, { password: 'abce' })).rejects.toMatchObject({ code: 'wrongPassword' });
  });

  it('keeps the output protected', async () => {
    const { output } = await rewritePdf(await encryptPdf(await createTextPdf(), 'abcd'), { password: 'abcd' });
    await expect(readPageTexts(output)).rejects.toMatchObject({ code: 'passwordRequired' });
  });

  it.each(['abcd', '', 'pässwörd', '密码パスワード'])(
    'keeps the pages readable with password "%s"',
    async (password) => {
      const { output } = await rewritePdf(await encryptPdf(await createTextPdf(), password), { password });
      expect(await readPageTexts(output, password)).toEqual(['Page 1']);
    },
  );
});

describe('savePdf', () => {
  it('leaves out unreachable objects', async () => {
    const host = new MemoryHost();
    const file = await loadPdf(host, { uri: host.addFile(await createTextPdf()) });
    file.document.context.register(file.document.context.stream('unreachable'));
    await savePdf(host, 'output', file);
    expect(decodeLatin1(await host.readFile('output'))).not.toContain('unreachable');
  });

  it('writes nothing when the output does not reopen', async () => {
    const host = new MemoryHost();
    const file = await loadPdf(host, { uri: host.addFile(await createTextPdf()) });
    const damagedChunks = (await serializePdf(file)).chunks.filter((_, index) => index !== 1);
    await expect(writePdf(host, 'output', file, damagedChunks)).rejects.toThrow('failed verification');
    expect(host.files.has('output')).toBe(false);
  });
});
