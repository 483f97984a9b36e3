const { PDFCheckBox, PDFDocument, PDFTextField } = require('pdf-lib');

function readOptions(field, widget) {
  if (field instanceof PDFCheckBox) {
    return { type: 'checkbox', onState: widget.getOnValue().decodeText() };
  }
  return {
    type: 'text',
    maxLength: field.getMaxLength(),
    isComb: field.isCombed() || undefined,
    isMultiline: field.isMultiline() || undefined,
    isReadOnly: field.isReadOnly() || undefined,
  };
}

function readField(pdf, field) {
  const [widget] = field.acroField.getWidgets();
  const page = pdf.findPageForAnnotationRef(pdf.context.getObjectRef(widget.dict));
  const { x, y, width, height } = widget.getRectangle();
  return {
    name: field.getName(),
    pageIndex: pdf.getPages().indexOf(page),
    rect: {
      x: Math.round(x),
      y: Math.round(page.getHeight() - y - height),
      width: Math.round(width),
      height: Math.round(height),
    },
    ...readOptions(field, widget),
  };
}

/** Returns a PDF's pageCount and its text and check box fields, as in field-layouts.json. */
async function readLayout(bytes) {
  const pdf = await PDFDocument.load(bytes, { updateMetadata: false });
  // getForm logs a warning while the XFA entry is present.
  pdf.catalog.AcroForm()?.delete(pdf.context.obj('XFA'));
  const fields = pdf
    .getForm()
    .getFields()
    .filter(field => field instanceof PDFCheckBox || field instanceof PDFTextField);
  return { pageCount: pdf.getPageCount(), fields: fields.map(field => readField(pdf, field)) };
}

module.exports = { readLayout };
