import { fireEvent, screen } from '@testing-library/react-native';
import { addTestDocument, createTestServices } from '@/testing/appServices';
import { addSignatureField, createTextPdf } from '@/testing/pdfFixtures';
import { pressButton, renderApp } from '@/testing/renderApp';
import { renderEditor } from '@/testing/renderEditor';

it('encrypts the document with the typed password', async () => {
  const { readSavedTexts } = await renderEditor('Protect');

  for (const label of ['Password', 'Confirm password']) fireEvent.changeText(screen.getByLabelText(label), 'abcd');
  await pressButton('Set password');
  await screen.findByText('Password set');

  await expect(readSavedTexts()).rejects.toMatchObject({ code: 'passwordRequired' });
  expect(await readSavedTexts('abcd')).toHaveLength(3);
});

it('says that a signed document loses its signature before a password is typed', async () => {
  const services = createTestServices();
  const { id } = await addTestDocument(services, await addSignatureField(await createTextPdf()));
  renderApp(services, { name: 'Protect', params: { documentId: id } });
  expect(await screen.findByText('This removes the digital signature')).toBeOnTheScreen();
});
