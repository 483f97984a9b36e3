async function readChosenFile(file) {
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

export function chooseFiles({ accept, isMultiple }) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: isMultiple,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve(Promise.all([...input.files].map(readChosenFile)));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export function downloadFile({ name, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
