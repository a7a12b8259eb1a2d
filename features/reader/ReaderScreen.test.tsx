import { fireEvent, screen } from '@testing-library/react-native';
import { SlimleafError } from '@/domain/errors';
import { createTestServices } from '@/testing/appServices';
import { pressButton } from '@/testing/renderApp';
import { renderEditor, reportLayout } from '@/testing/renderEditor';

async function renderReader(services = createTestServices()) {
  await renderEditor('Reader', services);
  await screen.findByText('Page 1 of 3');
  reportLayout();
}

async function searchText(query: string) {
  await pressButton('Search');
  fireEvent.changeText(screen.getByLabelText('Search in document'), query);
}

it('counts the matches of a search', async () => {
  await renderReader();
  await searchText('page');
  expect(await screen.findByText('Match 1 of 3')).toBeOnTheScreen();
});

it('says so when a search fails', async () => {
  const services = createTestServices();
  await renderReader(services);
  jest.spyOn(services.engine, 'run').mockRejectedValue(new SlimleafError('damagedPdf', 'page 1 cannot be parsed'));
  await searchText('page');
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

it('goes to a typed page number', async () => {
  await renderReader();
  await pressButton('1 of 3');
  fireEvent.changeText(await screen.findByLabelText('Page number'), '2');
  await pressButton('OK');
  expect(await screen.findByText('Page 2 of 3')).toBeOnTheScreen();
});
