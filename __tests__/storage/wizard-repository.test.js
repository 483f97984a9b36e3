import { readWizardProgress, writeWizardProgress } from '../../src/storage/wizard-repository';
import { createTestDevice } from '../../test-utils/test-device';

const NEW_W_9 = { formId: 'w-9' };
const PROGRESS = { stepId: 'tin', answers: { ssn: '123-45-6789' } };

it('cannot read the answers without the key in the secure store', async () => {
  const device = createTestDevice();
  await writeWizardProgress(device.createServices(), NEW_W_9, PROGRESS);

  device.outcomes.secureStore = 'failing';

  await expect(readWizardProgress(device.createServices(), NEW_W_9)).rejects.toMatchObject({
    code: 'secure-store-error',
  });
});

it('keeps the answers for a new form apart from those for a document', async () => {
  const services = createTestDevice().createServices();

  await writeWizardProgress(services, NEW_W_9, PROGRESS);

  expect(await readWizardProgress(services, NEW_W_9)).toEqual(PROGRESS);
  expect(
    await readWizardProgress(services, { ...NEW_W_9, documentId: 'document', sourceId: 'source' }),
  ).toBeNull();
});
