// Builds small PDFs from source text, so that a test shows the exact structure that it is about.

export const PAGE_SIZE = { width: 300, height: 200 };
/** Where formatWidget puts a widget on an unrotated page, in page space. */
export const WIDGET_RECT = { x: 50, y: 80, width: 200, height: 20 };
export const FONT_RESOURCES = '/Font << /Helv 3 0 R >>';

const FIRST_PAGE_NUMBER = 100;

export function formatStream(data, entries = '') {
  return `<< /Length ${data.length} ${entries} >>\nstream\n${data}\nendstream`;
}

/** In this and the other formatters, a key in entries overrides the default. */
export function formatForm(content, entries = '') {
  const defaults = `/Subtype /Form /BBox [0 0 200 20] /Resources << ${FONT_RESOURCES} >>`;
  return formatStream(content, `${defaults} ${entries}`);
}

export function formatText(text, x = 2, y = 5) {
  return `BT /Helv 12 Tf ${x} ${y} Td (${text}) Tj ET`;
}

export function formatWidget(entries) {
  return `<< /Type /Annot /Subtype /Widget /F 4 /Rect [50 100 250 120] ${entries} >>`;
}

function formatRefs(objectNumbers) {
  return `[${objectNumbers.map(objectNumber => `${objectNumber} 0 R`).join(' ')}]`;
}

const getPageNumber = pageIndex => FIRST_PAGE_NUMBER + 2 * pageIndex;

export function formatPageRef(pageIndex) {
  return `${getPageNumber(pageIndex)} 0 R`;
}

/** Appends objects, a cross-reference table and a trailer to Latin-1 text. */
function appendRevision(previousText, objects, trailer) {
  let text = previousText;
  let table = 'xref\n0 1\n0000000000 65535 f \n';
  for (const [objectNumber, body] of Object.entries(objects)) {
    table += `${objectNumber} 1\n${String(text.length).padStart(10, '0')} 00000 n \n`;
    text += `${objectNumber} 0 obj\n${body}\nendobj\n`;
  }
  const end = `trailer\n<< /Size 100000 /Root 1 0 R ${trailer} >>\nstartxref\n${text.length}\n%%EOF\n`;
  return Buffer.from(text + table + end, 'latin1');
}

/** Replaces objects through an incremental update, which leaves their old text in the file. */
export function updatePdf(bytes, objects) {
  const text = bytes.toString('latin1');
  return appendRevision(text, objects, `/Prev ${text.lastIndexOf('\nxref') + 1}`);
}

export function replaceInPdf(bytes, pattern, replacement) {
  return Buffer.from(bytes.toString('latin1').replace(pattern, replacement), 'latin1');
}

/** A page is `{ content, entries }`. objects maps the numbers from 10 to 99 to source text. */
export function buildPdf({
  pages = [{}],
  objects,
  catalog = '',
  pageTree = '',
  trailer = '',
} = {}) {
  const kids = formatRefs(pages.map((_, pageIndex) => getPageNumber(pageIndex)));
  const inherited = `/MediaBox [0 0 300 200] /Resources << ${FONT_RESOURCES} >>`;
  const baseObjects = {
    1: `<< /Type /Catalog /Pages 2 0 R ${catalog} >>`,
    2: `<< /Type /Pages /Kids ${kids} /Count ${pages.length} ${inherited} ${pageTree} >>`,
    3: '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  };
  pages.forEach(({ content = '', entries = '' }, pageIndex) => {
    const number = getPageNumber(pageIndex);
    baseObjects[number] = `<< /Type /Page /Parent 2 0 R /Contents ${number + 1} 0 R ${entries} >>`;
    baseObjects[number + 1] = formatStream(content);
  });
  return appendRevision('%PDF-1.7\n', { ...baseObjects, ...objects }, trailer);
}

/** Builds one page with widgets (entries for formatWidget), which are numbered from 10. */
export function buildFormPdf({ widgets, objects, acroForm = '', page = '', catalog = '' }) {
  const widgetObjects = widgets.map((entries, index) => [10 + index, formatWidget(entries)]);
  const refs = formatRefs(widgetObjects.map(([objectNumber]) => objectNumber));
  return buildPdf({
    pages: [{ entries: `/Annots ${refs} ${page}` }],
    objects: { ...Object.fromEntries(widgetObjects), ...objects },
    catalog: `/AcroForm << /Fields ${refs} /DA (/Helv 10 Tf 0 g) ${acroForm} >> ${catalog}`,
  });
}

/** Builds a form with one text field, 'name'. */
export function buildTextFieldPdf(entries = '', options = {}) {
  return buildFormPdf({ widgets: [`/FT /Tx /T (name) ${entries}`], ...options });
}

/** Builds a form whose field 'name' holds and shows text. */
export function buildPrefilledPdf(text, entries = '') {
  return buildTextFieldPdf(`/V (${text}) /DV (${text}) /AP << /N 20 0 R >> ${entries}`, {
    objects: { 20: formatForm(formatText(text)) },
  });
}

/** Builds one page with an annotation that is not a widget, at WIDGET_RECT. */
export function buildCommentPdf(entries, { objects, catalog } = {}) {
  return buildPdf({
    pages: [{ entries: '/Annots [10 0 R]' }],
    objects: { 10: formatWidget(entries), ...objects },
    catalog,
  });
}
