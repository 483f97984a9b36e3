// The controls beside the phone frame.
import { toBase64 } from '@exodus/bytes/base64.js';
import startCase from 'lodash/startCase';
import * as renderer from './browser/pdfjs';
import { storedOutcomes } from './browser/stored-outcomes';
import { SAMPLE_DOCUMENTS } from './samples/sample-documents';
import { SAMPLE_PHOTOS } from './samples/sample-photos';
import { buildScannedLease } from './samples/scanned-lease';
import { OUTCOME_OPTIONS } from './stand-ins/outcomes';

const SCREEN_SIZES = {
  phone: { width: 390, height: 844 },
  'small phone': { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
};

const phoneFrame = document.getElementById('phone');

function addSelect({ name, options, value, onChange }) {
  const select = document.createElement('select');
  select.append(...options.map(option => new Option(option)));
  select.value = value;
  select.onchange = () => onChange(select.value);
  const label = document.createElement('label');
  label.append(startCase(name), select);
  document.getElementById('outcomes').append(label);
}

function addSampleButton(label, onClick) {
  const button = document.createElement('button');
  button.textContent = label;
  button.onclick = onClick;
  document.getElementById('samples').append(button);
}

function addDocumentButton({ fileName, buildBytes }) {
  addSampleButton(fileName, async () => {
    const { incomingFileQueue } = phoneFrame.contentWindow.preview.services;
    await incomingFileQueue.receiveFile(fileName, toBase64(await buildBytes()));
  });
}

// The photo picker's stand-in is the browser's file dialog, so a sample photo is a download.
function addPhotoButton({ fileName, buildBytes }) {
  addSampleButton(`Download ${fileName}`, async () => {
    const href = URL.createObjectURL(new Blob([await buildBytes(renderer)]));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  });
}

function enableSamples() {
  document.getElementById('samples').disabled = !phoneFrame.contentWindow.preview;
}

const resizePhone = sizeName => Object.assign(phoneFrame, SCREEN_SIZES[sizeName]);

phoneFrame.addEventListener('previewready', enableSamples);
enableSamples();
resizePhone('phone');
addSelect({
  name: 'screen',
  options: Object.keys(SCREEN_SIZES),
  value: 'phone',
  onChange: resizePhone,
});
for (const [name, options] of Object.entries(OUTCOME_OPTIONS)) {
  const onChange = value => Object.assign(storedOutcomes, { [name]: value });
  addSelect({ name, options, value: storedOutcomes[name], onChange });
}
Object.values(SAMPLE_DOCUMENTS).forEach(addDocumentButton);
addDocumentButton({ fileName: 'Scanned lease.pdf', buildBytes: () => buildScannedLease(renderer) });
Object.values(SAMPLE_PHOTOS).forEach(addPhotoButton);
