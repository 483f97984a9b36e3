import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './render-app';
import { resolveSampleFile } from './sample-files';

/** Launches the whole app and opens a `{ name, bytes }` file, or a sample, in the editor. */
export async function renderAppWithDocument(file = 'vendorForm', device = undefined) {
  const pickedFile = await resolveSampleFile(file);
  const app = await renderApp(device);
  app.device.filesToPick.push(pickedFile);
  const [openButton] = await screen.findAllByRole('button', { name: 'Open file' });
  fireEvent.press(openButton);
  await screen.findByRole('button', { name: 'Done', disabled: false });
  await screen.findAllByTestId('page-image', { includeHiddenElements: true });
  return app;
}
