import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createTestServices } from '@/testing/appServices';
import { pressButton } from '@/testing/renderApp';
import { pressControl, renderEditor } from '@/testing/renderEditor';

it('asks for a first signature, then signs with it at a verified time', async () => {
  const { getDocument } = await renderEditor('Sign', createTestServices({ SignaturePad: () => <View /> }));

  await pressControl('radio', 'Type');
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Ada Moor');
  await pressButton('Save');
  await pressButton('Apply');
  await screen.findByText('Document signed');

  expect(getDocument().signatureApplications).toMatchObject([{ page: 3, timeVerified: true }]);
});
