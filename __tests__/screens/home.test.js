import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test-utils/render-app';
import { createTestDevice } from '../../test-utils/test-device';

it('starts empty', async () => {
  await renderApp();

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});

it('follows the language of the device', async () => {
  await renderApp(createTestDevice({ languageTag: 'es-MX' }));

  expect(await screen.findByText('Aún no hay documentos')).toBeOnTheScreen();
});
