// Stand-ins for the official IRS PDFs. Each has the real form's fields in their real positions, so
// the app recognizes it, with the field map's labels in place of the IRS's text.
import { PDFName, rgb } from 'pdf-lib';
import { measureText } from '../../src/fonts/page-font-metrics';
import { createDraft } from '../../src/model/draft';
import { TAX_FORMS } from '../../src/tax-forms/catalog';
import { buildFieldHints } from '../../src/tax-forms/field-hints';
import { createSampleDocument, PAGE_HEIGHT, PAGE_WIDTH, RULE_COLOR } from './sample-page';

const FORM_MARGIN = 36;
const FIELD_FONT_SIZE = 8;
const LABEL_FONT_SIZE = 5.5;
const LABEL_HEIGHT = 7;
const LABEL_COLOR = rgb(0.35, 0.35, 0.35);

/** Returns the catalog form whose asset is at assetPath, or undefined. */
export function findFormByAssetPath(assetPath) {
  return TAX_FORMS.find(form => form.assetPath === assetPath);
}

function getBlankHints(form) {
  const fields = form.layout.map(field => ({ ...field, value: '' }));
  const draft = createDraft({ sourceId: form.id, pageSizes: [] });
  return buildFieldHints(draft, { sourceId: form.id, form, fields }, 'en');
}

function hasOverlap(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** A label goes beside a check box, and above a text field or else at its right end. */
function getLabelArea({ type, rect }, pageFields) {
  const listObstacles = area => pageFields.filter(field => hasOverlap(field.rect, area));
  if (type === 'checkbox') {
    const areaBefore = {
      x: FORM_MARGIN,
      y: rect.y,
      width: rect.x - FORM_MARGIN - 2,
      height: LABEL_HEIGHT,
    };
    if (rect.x > (2 * PAGE_WIDTH) / 3 && listObstacles(areaBefore).length === 0) {
      return { ...areaBefore, isRightAligned: true };
    }
    const x = rect.x + rect.width + 2;
    const area = { x, y: rect.y, width: PAGE_WIDTH - x - 4, height: LABEL_HEIGHT };
    const obstacleDistances = listObstacles(area).map(field => field.rect.x - x - 2);
    return { ...area, width: Math.min(area.width, ...obstacleDistances) };
  }
  const areaAbove = { ...rect, y: rect.y - LABEL_HEIGHT, height: LABEL_HEIGHT };
  return listObstacles(areaAbove).length === 0 ? areaAbove : { ...rect, isRightAligned: true };
}

function drawLabel(page, label, { x, y, width, height, isRightAligned }) {
  const words = label.split(' ');
  while (words.length > 1 && measureText(words.join(' '), LABEL_FONT_SIZE) > width) {
    words.pop();
  }
  const text = words.join(' ');
  page.drawText(text, {
    x: isRightAligned ? x + width - measureText(text, LABEL_FONT_SIZE) : x,
    y: PAGE_HEIGHT - y - height + 1.5,
    size: LABEL_FONT_SIZE,
    color: LABEL_COLOR,
  });
}

function getWidgetOptions({ x, y, width, height }) {
  return {
    x,
    y: PAGE_HEIGHT - y - height,
    width,
    height,
    borderWidth: 0,
    borderColor: undefined,
    backgroundColor: undefined,
  };
}

function addCheckbox(pdfForm, { page }, { name, rect, onState }) {
  const checkbox = pdfForm.createCheckBox(name);
  checkbox.addToPage(page, getWidgetOptions(rect));
  page.drawRectangle({ ...getWidgetOptions(rect), borderWidth: 0.5, borderColor: RULE_COLOR });
  // pdf-lib names every on-state "Yes".
  const [widget] = checkbox.acroField.getWidgets();
  const appearances = widget.getNormalAppearance();
  appearances.set(PDFName.of(onState), appearances.get(PDFName.of('Yes')));
  appearances.delete(PDFName.of('Yes'));
  widget.removeDownAppearance();
}

function addTextField(pdfForm, { page, drawRule }, layoutField) {
  const { name, rect, maxLength, isComb, isMultiline, isReadOnly } = layoutField;
  const field = pdfForm.createTextField(name);
  field.addToPage(page, getWidgetOptions(rect));
  field.setFontSize(FIELD_FONT_SIZE);
  field.setMaxLength(maxLength);
  if (isComb) {
    field.enableCombing();
  }
  if (isMultiline) {
    field.enableMultiline();
  }
  if (isReadOnly) {
    field.enableReadOnly();
  }
  drawRule({ x: rect.x, y: rect.y + rect.height, width: rect.width - 2 });
}

function drawSignatureLine({ page, drawRule }, { signer, rect, dateRect }) {
  const rectsByLabel = { [`Signature (${signer})`]: rect, ...(dateRect && { Date: dateRect }) };
  for (const [label, labelRect] of Object.entries(rectsByLabel)) {
    drawRule({ ...labelRect, y: labelRect.y + labelRect.height });
    drawLabel(page, label, { ...labelRect, isRightAligned: true });
  }
}

export async function buildSampleTaxForm(form) {
  const { pdf, addPage } = await createSampleDocument();
  const hints = getBlankHints(form);
  for (let pageIndex = 0; pageIndex < form.pageCount; pageIndex++) {
    const samplePage = addPage();
    const isOnPage = item => item.pageIndex === pageIndex;
    const pageFields = form.layout.filter(isOnPage);
    samplePage.drawText(`SAMPLE ${form.code}`, { x: FORM_MARGIN, y: 30, size: 16, isBold: true });
    samplePage.drawText(
      `Page ${pageIndex + 1}. For development only. This is not the IRS form and cannot be filed.`,
      { x: FORM_MARGIN, y: 42, size: 8 },
    );
    for (const field of pageFields) {
      const addField = field.type === 'checkbox' ? addCheckbox : addTextField;
      addField(pdf.getForm(), samplePage, field);
      const label = hints[field.name].label ?? field.name.split('.').at(-1);
      const shortLabel = field.type === 'checkbox' ? label.split(': ').at(-1) : label;
      drawLabel(samplePage.page, shortLabel, getLabelArea(field, pageFields));
    }
    form.fieldMap?.signatureLines
      .filter(isOnPage)
      .forEach(line => drawSignatureLine(samplePage, line));
  }
  return pdf.save({ updateFieldAppearances: false });
}
