import { name as appName } from '../../app.json';
import { createNativeError } from '../../test-utils/native/file-module';
import { PLATFORMS, simulatePlatform } from '../../test-utils/native/simulate-platform';

// The first test loads the whole app, which Babel must transform when its cache is empty.
jest.setTimeout(300_000);

describe.each(PLATFORMS)('index.js on %s', platform => {
  const phone = simulatePlatform(platform);
  let testingLibrary;

  beforeAll(() => {
    testingLibrary = require('@testing-library/react-native/pure');
    testingLibrary.configure({ asyncUtilTimeout: 20_000 });
    jest.spyOn(require('react-native').AppRegistry, 'registerComponent');
  });

  afterEach(() => testingLibrary.cleanupAsync());

  async function launchApp() {
    require('../../index');
    const registrations = require('react-native').AppRegistry.registerComponent.mock.calls;
    const [, getComponent] = registrations.find(([name]) => name === appName);
    const app = testingLibrary.render(require('react').createElement(getComponent()));
    await testingLibrary.act(async () => {});
    return app;
  }

  function launchAppOnFullDisk() {
    phone.nativeModules.ReactNativeFs.mkdir.mockRejectedValueOnce(createNativeError('RNFS'));
    phone.nativeModules.ReactNativeFs.getFSInfo.mockResolvedValueOnce({ freeSpace: 0 });
    return launchApp();
  }

  it('shows the empty Home screen', async () => {
    const app = await launchApp();

    expect(await app.findAllByText('No documents yet')).toHaveLength(1);
  });

  it('explains why storage could not be opened', async () => {
    const app = await launchAppOnFullDisk();

    expect(await app.findAllByText('Not enough space to save')).toHaveLength(1);
  });

  it('starts when the user tries again after a failure', async () => {
    const app = await launchAppOnFullDisk();

    await testingLibrary.fireEventAsync.press(app.getByText('Try again'));

    expect(await app.findAllByText('No documents yet')).toHaveLength(1);
  });
});
