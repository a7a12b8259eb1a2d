import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getEditSessions } from '@/services/editSession/EditSessions';
import { addTestDocument, createTestServices } from './appServices';
import { createTextPdf } from './pdfFixtures';
import { readPageTexts } from './pdfInspection';
import { pressButton, renderApp } from './renderApp';

type ToolRoute = 'Annotate' | 'PageNumbers' | 'Protect' | 'Reader' | 'Sign' | 'Watermark';

/** Renders the Editor on a PDF with the texts "Page 1" to "Page 3", and `toolRoute` above it. */
export async function renderEditor(toolRoute?: ToolRoute, services = createTestServices()) {
  const { id: documentId } = await addTestDocument(services, await createTextPdf(3));
  const params = { documentId };
  renderApp(services, { name: 'Editor', params }, ...(toolRoute ? [{ name: toolRoute, params }] : []));
  await waitFor(() => expect(screen.queryAllByTestId('skeleton', { includeHiddenElements: true }).length).toBe(0));
  const getDocument = () => services.library.getDocument(documentId);
  return {
    getDocument,
    getHistory: () => getEditSessions(services).getHistory(documentId),
    readSavedTexts: (password?: string) =>
      readPageTexts(services.fileStore.getBytes(services.library.getSource(getDocument()).uri), password),
  };
}

/** Waits until the control is enabled. */
export async function pressControl(role: 'checkbox' | 'radio' | 'switch', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function saveInEditor() {
  await pressButton('Save');
  await screen.findByText('Changes saved');
}

/** The test renderer computes no layout, so this reports a phone's size to every view that asks for its own. */
export function reportLayout() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 700 } };
  for (const view of screen.root.findAll((node) => typeof node.type === 'string' && node.props.onLayout))
    fireEvent(view, 'layout', { nativeEvent, persist: jest.fn() });
}
