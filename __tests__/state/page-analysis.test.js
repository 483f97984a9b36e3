import { SIGNATURE_LINE_Y } from '../../dev/samples/agreement';
import { drawBox } from '../../dev/samples/printed-form';
import { AppError } from '../../src/services/app-error';
import { selectDraft } from '../../src/state/draft-slice';
import { closeDocument } from '../../src/state/open-document';
import { analyzeAllPages, analyzePage, findPageRules } from '../../src/state/page-analysis';
import {
  selectNearbyLabels,
  selectPrintedRules,
  selectPrintedSignatureLines,
  selectWidgetLabels,
} from '../../src/state/page-analysis-slice';
import { launchWithDocument } from '../../test-utils/launch-store';
import { buildPrintedPage } from '../../test-utils/printed-pages';

const expectNear = value => expect.closeTo(value, -0.5);
const getFirstPage = store => selectDraft(store.getState()).pages[0];

async function launchWithPage(drawPage) {
  return launchWithDocument({ name: 'Form.pdf', bytes: await buildPrintedPage(drawPage) });
}

async function findLines({ store }) {
  await store.dispatch(analyzeAllPages());
  return selectPrintedSignatureLines(store.getState());
}

describe('printed signature lines', () => {
  it('are found on every page that has one', async () => {
    const app = await launchWithDocument('agreement');

    const lines = await findLines(app);

    expect(lines.map(line => line.pageId)).toEqual(
      selectDraft(app.store.getState()).pages.map(page => page.id),
    );
  });

  it('end at the rule, and know the date line beside it', async () => {
    const [{ rect, dateRect }] = await findLines(
      await launchWithPage(sheet => sheet.drawSignatureLine(300)),
    );

    expect([rect.x, rect.y + rect.height, dateRect.x]).toEqual([108, 302, 414].map(expectNear));
  });

  it('can be underscores after a Spanish label', async () => {
    const app = await launchWithPage(({ drawText }) =>
      drawText(`Firma: ${'_'.repeat(30)}`, { y: 300 }),
    );

    expect(await findLines(app)).toMatchObject([
      { kind: 'signature', label: 'Firma', dateRect: null },
    ]);
  });

  it('can have the label under the line', async () => {
    const app = await launchWithPage(({ drawText, drawRule }) => {
      ['Tenant signature', 'Printed name'].forEach((caption, index) => {
        drawRule({ x: 54, y: 300 + index * 32, width: 200 });
        drawText(caption, { y: 311 + index * 32, size: 8 });
      });
    });

    expect((await findLines(app)).map(({ rect }) => rect.y + rect.height)).toEqual([
      expectNear(300),
    ]);
  });

  it('can have the label above the line', async () => {
    const app = await launchWithPage(({ drawText, drawRule }) => {
      drawText('Sign here', { y: 268 });
      drawRule({ x: 54, y: 300, width: 200 });
    });

    expect((await findLines(app)).map(({ rect }) => rect.y + rect.height)).toEqual([
      expectNear(300),
    ]);
  });

  it('can be as wide as the page', async () => {
    const app = await launchWithPage(({ drawText, drawRule }) => {
      drawRule({ x: 54, y: 300, width: 504 });
      drawText('Signature of the buyer', { y: 312 });
    });

    expect(await findLines(app)).toMatchObject([{ rect: { width: expectNear(504) } }]);
  });

  it('include boxes for initials', async () => {
    const app = await launchWithPage(sheet => {
      sheet.drawText('Initials', { y: 314 });
      drawBox(sheet, { x: 90, y: 300, width: 50, height: 22 });
    });

    expect(await findLines(app)).toMatchObject([{ kind: 'initials' }]);
  });

  it('include a line with "(initials)" after it', async () => {
    const app = await launchWithPage(({ drawText }) => drawText('________ (initials)', { y: 300 }));

    expect(await findLines(app)).toMatchObject([{ kind: 'initials' }]);
  });

  it('name the text field on the date line', async () => {
    const app = await launchWithPage(({ page, drawSignatureLine }) => {
      drawSignatureLine(300);
      const field = page.doc.getForm().createTextField('signedOn');
      field.addToPage(page, { x: 414, y: 491, width: 144, height: 14, borderWidth: 0 });
    });

    expect(await findLines(app)).toMatchObject([{ dateFieldName: 'signedOn' }]);
  });

  it.each([
    [['Signature', 'Witness signature'], ['Witness signature']],
    [['Firma', 'Firma del testigo'], ['Firma del testigo']],
    [['Signature of notary public'], ['Signature of notary public']],
    [['Signature', 'Signature (official use)'], ['Signature (official use)']],
    [['Participant signature', 'Parent or guardian signature'], ['Parent or guardian signature']],
    [['Parent signature', 'Teacher signature'], []],
    [['Signature', 'Signature of patient or guardian'], []],
    [['Signature (sign before a notary)'], []],
  ])('labelled %j leave %j to another party', async (captions, expectedLabels) => {
    const app = await launchWithPage(({ drawText, drawRule }) => {
      captions.forEach((caption, index) => {
        drawRule({ x: 54, y: 300 + index * 80, width: 200 });
        drawText(caption, { y: 311 + index * 80, size: 8 });
      });
    });

    const lines = await findLines(app);

    expect(lines).toMatchObject(
      captions.map(label => ({ label, isForOtherParty: expectedLabels.includes(label) })),
    );
  });

  it('do not include a blank in a sentence about signing', async () => {
    const sentence = `I confirm with my signature that I received the keys on ${'_'.repeat(25)}`;

    expect(
      await findLines(await launchWithPage(({ drawText }) => drawText(sentence, { y: 300 }))),
    ).toEqual([]);
  });

  it('do not include the rule under a heading', async () => {
    const app = await launchWithPage(({ drawText, drawRule }) => {
      drawText('8. Signature', { y: 296, size: 14, isBold: true });
      drawRule({ x: 54, y: 300, width: 504 });
    });

    expect(await findLines(app)).toEqual([]);
  });

  it('are found at the next try after a page fails to render', async () => {
    const app = await launchWithPage(sheet => sheet.drawSignatureLine(300));
    jest
      .spyOn(app.services.pageRasterizer, 'renderGrayPixels')
      .mockRejectedValueOnce(new AppError('render-error', 'out of memory'));

    expect([(await findLines(app)).length, (await findLines(app)).length]).toEqual([0, 1]);
  });

  it('are gone when the document closes', async () => {
    const app = await launchWithPage(sheet => sheet.drawSignatureLine(300));
    await findLines(app);

    await app.store.dispatch(closeDocument());

    expect(selectPrintedSignatureLines(app.store.getState())).toEqual([]);
  });
});

describe('labels', () => {
  async function analyzeForm() {
    const { store } = await launchWithPage(({ page, drawText }) => {
      const form = page.doc.getForm();
      drawText('Last name:', { y: 100 });
      form.createTextField('f1').addToPage(page, { x: 110, y: 688, width: 200, height: 16 });
      drawText('Corporation', { x: 70, y: 200 });
      form.createCheckBox('c1').addToPage(page, { x: 54, y: 591, width: 10, height: 10 });
    });
    const { id, sourceId } = getFirstPage(store);
    await store.dispatch(analyzePage(id));
    return { state: store.getState(), sourceId };
  }

  it('are listed by source and field', async () => {
    const { state, sourceId } = await analyzeForm();

    expect(selectNearbyLabels(state)).toEqual({
      [sourceId]: { f1: 'Last name', c1: 'Corporation' },
    });
  });

  it('of check boxes are listed by on-state', async () => {
    const { state, sourceId } = await analyzeForm();

    expect(selectWidgetLabels(state)).toEqual({ [sourceId]: { c1: { Yes: 'Corporation' } } });
  });
});

it('does not analyze a page with no findings again', async () => {
  const { store } = await launchWithPage(sheet => sheet.drawText('Terms', { y: 100 }));
  await store.dispatch(analyzeAllPages());
  const analyzedState = store.getState();

  await store.dispatch(analyzeAllPages());

  expect(store.getState()).toBe(analyzedState);
});

it('finds the printed rules of a page', async () => {
  const { store } = await launchWithDocument('agreement');
  const { id } = getFirstPage(store);

  await store.dispatch(findPageRules(id));

  const y = expectNear(SIGNATURE_LINE_Y + 2);
  expect(selectPrintedRules(store.getState(), id)).toEqual([
    { x: expectNear(108), y, width: expectNear(252) },
    { x: expectNear(414), y, width: expectNear(144) },
  ]);
});

it('stops analyzing pages when it is cancelled', async () => {
  const { store } = await launchWithDocument('agreement');
  const controller = new AbortController();

  const analysis = store.dispatch(
    analyzeAllPages({ signal: controller.signal, onProgress: () => controller.abort() }),
  );

  await expect(analysis).rejects.toMatchObject({ code: 'cancelled' });
});
