import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import zip from 'lodash/zip';

// Fingers pause before they lift, because Chromium discards the tap that follows a fling.
const LIFT_DELAY_MS = 150;

/** Drives the preview as a person holding the phone would. */
export class Phone {
  constructor(page) {
    this.page = page;
  }

  /** Starts the app. Calling it again is a relaunch with no warning, like a crash. */
  async launchApp() {
    await this.page.goto('/phone.html');
    // Resolves when the entry module has finished, and rejects with the cause if it failed.
    await this.page.evaluate("import(document.querySelector('body script').src).then(() => {})");
  }

  /** Sets stand-in outcomes: dev/stand-ins/outcomes.js. */
  setOutcomes(outcomes) {
    return this.page.evaluate(values => {
      Object.assign(window.preview.outcomes, values);
    }, outcomes);
  }

  /** Sends the app to the background, lets durationMs pass on its clock, and returns to it. */
  leaveAndReturn(durationMs) {
    return this.page.evaluate(elapsedMs => {
      // react-native-web derives AppState from the page's visibility.
      function setVisibility(value) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
      setVisibility('hidden');
      window.preview.services.monotonicClock.advanceTime(elapsedMs);
      setVisibility('visible');
    }, durationMs);
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  tapControl(name, role) {
    return this.getControl(name, role).first().tap();
  }

  /** Taps a button that opens a picker, and picks files, each a `{ name, bytes }`. */
  async pickFiles(buttonName, files) {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.tapControl(buttonName);
    const chooser = await chooserPromise;
    await chooser.setFiles(
      files.map(({ name, bytes }) => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(bytes),
      })),
    );
  }

  /** Another app sends a file to Inkfield. */
  receiveFile({ name, bytes }) {
    return this.page.evaluate(
      ([fileName, base64]) =>
        window.preview.services.incomingFileQueue.receiveFile(fileName, base64),
      [name, Buffer.from(bytes).toString('base64')],
    );
  }

  /** Taps a button that saves, shares or prints, and returns the file as `{ name, bytes }`. */
  async captureFile(buttonName) {
    const downloadPromise = this.page.waitForEvent('download');
    await this.tapControl(buttonName);
    const download = await downloadPromise;
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  /**
   * Puts a finger down at each `{ x, y }`. Resolves with `{ moveFingers(...paths), liftFingers() }`,
   * where paths are equally long lists of points, one for each finger.
   */
  async pressFingers(...points) {
    const session = await this.page.context().newCDPSession(this.page);
    const sendTouches = (type, touches) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: touches.map(({ x, y }, id) => ({ x, y, id })),
      });
    await sendTouches('touchStart', points);
    return {
      async moveFingers(...paths) {
        for (const touches of zip(...paths)) {
          await sendTouches('touchMove', touches);
        }
      },
      async liftFingers() {
        await setTimeout(LIFT_DELAY_MS);
        await sendTouches('touchEnd', []);
        await session.detach();
      },
    };
  }

  /** Moves one finger along each path at the same time, and lifts them. */
  async dragFingers(...paths) {
    const { moveFingers, liftFingers } = await this.pressFingers(...paths.map(path => path[0]));
    await moveFingers(...paths.map(path => path.slice(1)));
    await liftFingers();
  }
}

/** Returns stepCount + 1 evenly spaced points from start to end. */
export function interpolatePath(start, end, stepCount = 10) {
  return Array.from({ length: stepCount + 1 }, (_, step) => ({
    x: start.x + ((end.x - start.x) * step) / stepCount,
    y: start.y + ((end.y - start.y) * step) / stepCount,
  }));
}
