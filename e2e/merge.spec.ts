import { getCenter } from '@/testing/AppDriver';
import { createTextPdf, encryptPdf } from '@/testing/pdfFixtures';
import { readPageTexts } from '@/testing/pdfInspection';
import { expect, test } from './support/test';

const HANDLE_X = 356;

test('three PDFs merge into nine pages in the chosen order', async ({ app }) => {
  await app.tapButton('Merge');
  await expect(app.getButton('Merge')).toBeDisabled();
  await app.pickFiles('Add PDFs', {
    'A.pdf': await createTextPdf(2, 'A'),
    'B.pdf': await createTextPdf(3, 'B'),
    'C.pdf': await createTextPdf(4, 'C'),
  });
  await app.getButton('Merge 9 pages').tap({ trial: true });
  const getHandle = async (name: string) => ({ ...(await getCenter(app.getButton(`Remove ${name}`))), x: HANDLE_X });
  await app.dragFinger(await getHandle('C'), await getHandle('A'));
  await app.tapButton('Merge 9 pages');
  await app.tapButton('More');
  const { bytes } = await app.receiveFile('Share');
  expect(await readPageTexts(bytes)).toEqual(['C 1', 'C 2', 'C 3', 'C 4', 'A 1', 'A 2', 'B 1', 'B 2', 'B 3']);
});

test('merging files with different passwords asks which one to keep', async ({ app }) => {
  await app.tapButton('Merge');
  await app.pickFiles('Add PDFs', {
    'A.pdf': await encryptPdf(await createTextPdf(), 'password A'),
    'B.pdf': await encryptPdf(await createTextPdf(), 'password B'),
  });
  for (const name of ['A', 'B']) {
    await expect(app.getText(`“${name}.pdf” is protected`)).toBeVisible();
    await app.getByRole('textbox', 'Password').fill(`password ${name}`);
    await app.tapButton('Unlock');
  }
  await app.tapButton('Merge 2 pages');
  await app.tapButton('The password of “B”');
  await app.tapButton('More');
  const { bytes } = await app.receiveFile('Share');
  await expect(readPageTexts(bytes, 'password A')).rejects.toMatchObject({ code: 'wrongPassword' });
  expect(await readPageTexts(bytes, 'password B')).toHaveLength(2);
});
