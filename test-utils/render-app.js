import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput, View } from 'react-native';
import { App } from '../src/app';
import { createTestDevice } from './test-device';

configure({ asyncUtilTimeout: 20_000 });

function PdfPageView({ width, height }) {
  return <View testID="pdf-page-view" style={{ width, height }} />;
}

// Image decodes nothing under Jest, so a copy of the PDF stands in for the JPEG of its page.
function skipImageRendering({ fileSystem, pageRasterizer }) {
  return {
    ...pageRasterizer,
    renderImage: async ({ path, outputPath }) =>
      fileSystem.writeBase64(outputPath, await fileSystem.readBase64(path)),
  };
}

/** Launches the whole app on device. To relaunch, call screen.unmount() and pass the same device. */
export async function renderApp(device = createTestDevice()) {
  const services = { ...device.createServices(), PdfPageView, SheetTextInput: TextInput };
  services.pageRasterizer = skipImageRendering(services);
  render(<App services={services} />);
  await act(async () => {});
  return { device, services };
}

/** Waits for a control and presses it, then lets the promises that it started settle. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => {
    fireEvent.press(control);
  });
}
