import { saveFixture, setMetadata } from '@/testing/bookFixture';
import { dumpObjects } from '@/testing/navigationInspection';
import { createDeleteEdit, protectPdf, removePassword } from '@/testing/pageOperations';
import { createTextDocument, createTextPdf, encryptPdf } from '@/testing/pdfFixtures';
import { readPageTexts } from '@/testing/pdfInspection';

describe('setting a password', () => {
  it.each(['abcd', 'pässwörd é', '密码パスワード', 'long'.repeat(30)])(
    'makes another reader need "%s"',
    async (password) => {
      const output = await protectPdf(await createTextPdf(), password);
      await expect(readPageTexts(output)).rejects.toMatchObject({ code: 'passwordRequired' });
      expect(await readPageTexts(output, password)).toEqual(['Page 1']);
    },
  );

  it('applies the pending edits', async () => {
    const output = await protectPdf(await createTextPdf(2), 'abcd', { edits: [createDeleteEdit(0)] });
    expect(await readPageTexts(output, 'abcd')).toEqual(['Page 2']);
  });

  it('rejects fewer than four characters', async () => {
    await expect(protectPdf(await createTextPdf(), 'abc')).rejects.toMatchObject({ code: 'passwordTooShort' });
  });

  it('removes a PDF/A claim, since PDF/A forbids encryption', async () => {
    const document = await createTextDocument();
    setMetadata(document, '<pdfaid:part>2</pdfaid:part>');
    const output = await protectPdf(await saveFixture(document), 'abcd');
    expect(await dumpObjects(await removePassword(output, 'abcd'))).not.toContain('pdfaid');
  });
});

describe('removing a password', () => {
  it('writes a file that opens without one', async () => {
    const output = await removePassword(await encryptPdf(await createTextPdf(), 'abcd'), 'abcd');
    expect(await readPageTexts(output)).toEqual(['Page 1']);
  });

  it('rejects a wrong password', async () => {
    const input = await encryptPdf(await createTextPdf(), 'abcd');
    await expect(removePassword(input, 'abce')).rejects.toMatchObject({ code: 'wrongPassword' });
  });

  it('rejects a wrong password for a file that opens without one', async () => {
    const input = await encryptPdf(await createTextPdf(), '');
    await expect(removePassword(input, 'guess')).rejects.toMatchObject({ code: 'wrongPassword' });
  });

  it('reports a file that has none', async () => {
    await expect(removePassword(await createTextPdf(), 'abcd')).rejects.toMatchObject({ code: 'notProtected' });
  });
});
