import { createRoot } from 'react-dom/client';
import { App } from '../src/app';
import { createBrowserServices } from './browser/create-browser-services';
import { storedOutcomes } from './browser/stored-outcomes';
import { adaptViewportScrolling } from './browser/viewport-scrolling';

export async function mountApp(rootElement) {
  const services = await createBrowserServices(storedOutcomes);
  // The panel and the end-to-end tests control the stand-ins through this object.
  window.preview = { services, outcomes: storedOutcomes };
  window.frameElement?.dispatchEvent(new Event('previewready'));
  adaptViewportScrolling();
  createRoot(rootElement).render(<App services={services} />);
}
