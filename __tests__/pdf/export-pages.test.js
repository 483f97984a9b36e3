import { createSourcePages } from '../../src/model/draft';
import { createTextPlacement } from '../../src/model/placements';
import { buildDraft, SOURCE_ID } from '../../test-utils/builders';
import {
  buildCommentPdf,
  buildPdf,
  buildTextFieldPdf,
  FONT_RESOURCES,
  formatForm,
  formatPageRef,
  formatStream,
  formatText,
  formatWidget,
} from '../../test-utils/pdf-fixtures';
import { measureInkBounds, readFirstPage, readPageTexts } from '../../test-utils/pdf-inspection';
import { createPdfWorkspace } from '../../test-utils/pdf-workspace';
import { loadDocument, readPdfPages } from '../../test-utils/pdfjs';
import { createTemporaryDirectory } from '../../test-utils/temporary-directory';

const { exportBytes, exportDraft, openBytes } = createPdfWorkspace(createTemporaryDirectory());
const buildTextPage = text => ({ content: formatText(text) });

it('reorders pages that inherit their size and fonts', async () => {
  const source = buildPdf({ pages: ['one', 'two', 'three'].map(buildTextPage) });

  const pages = await readPdfPages(await exportBytes(source, { pageOrder: [2, 0, 1] }));

  expect(pages).toMatchObject(['three', 'one', 'two'].map(text => ({ text, width: 300 })));
});

it('draws placements on a blank page', async () => {
  const page = {
    id: 'blank',
    sourceId: null,
    sourcePageIndex: null,
    width: 400,
    height: 500,
    rotation: 0,
  };
  const placements = [createTextPlacement({ pageId: page.id, x: 9, y: 9, content: 'Addendum' })];

  const output = await exportDraft({
    draft: buildDraft({ pages: [page], placements }),
    pdfsBySourceId: {},
  });

  expect(await readPdfPages(output)).toMatchObject([{ width: 400, height: 500, text: 'Addendum' }]);
});

it('edits separately a page that the source lists twice', async () => {
  const source = buildPdf({
    pages: [buildTextPage('copy')],
    pageTree: `/Kids [${formatPageRef(0)} ${formatPageRef(0)}]`,
  });
  const placements = [
    createTextPlacement({ pageId: `${SOURCE_ID}-1`, x: 9, y: 9, content: 'two' }),
  ];

  expect(await readPageTexts(await exportBytes(source, { placements }))).toEqual([
    'copy',
    'copy two',
  ]);
});

describe('a deleted page', () => {
  const [deletedRef, keptRef] = [formatPageRef(0), formatPageRef(1)];
  const source = buildPdf({
    pages: [
      {
        content: `${formatText('SecretContent')} /Private Do /Logo Do`,
        entries: '/Annots [10 0 R 11 0 R]',
      },
      { content: '/Logo Do', entries: '/Annots [12 0 R]' },
    ],
    pageTree: `/Resources << ${FONT_RESOURCES} /XObject << /Private 20 0 R /Logo 21 0 R >> >>`,
    objects: {
      10: formatWidget('/FT /Tx /T (salary) /V (SecretValue)'),
      11: '<< /Subtype /Text /Rect [0 0 9 9] /Contents (SecretNote) >>',
      12: `<< /Subtype /Link /Rect [0 0 9 9] /Dest [${deletedRef} /Fit] >>`,
      20: formatForm(formatText('SecretXObject')),
      21: formatForm(formatText('Logo')),
      30: '<< /First 31 0 R /Last 31 0 R /Count 2 >>',
      31: '<< /Title (SecretBookmark) /Parent 30 0 R /First 32 0 R /Last 32 0 R /Dest (SecretName) >>',
      32: `<< /Title (Terms) /Parent 31 0 R /Dest [${keptRef} /Fit] >>`,
      40: '<< /Type /StructTreeRoot /K [41 0 R 42 0 R] /ParentTree << /Nums [0 [41 0 R]] >> >>',
      41: `<< /S /P /Pg ${deletedRef} /ActualText (SecretTag) /K [0 << /Type /OBJR /Obj 10 0 R >>] >>`,
      42: `<< /S /Figure /Pg ${keptRef} /Alt (Company logo) /K 0 >>`,
      50: formatStream('<xmp:Thumbnails>SecretThumbnail</xmp:Thumbnails>'),
    },
    catalog: `/AcroForm << /Fields [10 0 R] /CO [10 0 R] >> /Outlines 30 0 R /StructTreeRoot 40 0 R
      /Metadata 50 0 R /PieceInfo << /Illustrator << /Private (SecretArtwork) >> >>
      /OpenAction [${deletedRef} /Fit] /Names << /Dests << /Names [(SecretName) [${deletedRef} /Fit]] >> >>`,
  });
  const deleteFirstPage = (mode = 'editable') => exportBytes(source, { mode, pageOrder: [1] });

  it.each(['flat', 'editable'])('is absent from the bytes in %s mode', async mode => {
    expect((await deleteFirstPage(mode)).toString('latin1').match(/Secret\w+/g)).toBeNull();
  });

  it('leaves an XObject that another page also draws', async () => {
    expect(await readPageTexts(await deleteFirstPage())).toEqual(['Logo']);
  });

  it("leaves the other pages' tags", async () => {
    expect((await deleteFirstPage()).includes('Company logo')).toBe(true);
  });

  it("leaves the other pages' bookmarks", async () => {
    const output = await loadDocument(await deleteFirstPage());

    expect([...(await output.getOutline())]).toMatchObject([{ title: 'Terms' }]);
    await output.destroy();
  });

  it('has its incoming links removed', async () => {
    expect((await readFirstPage(await deleteFirstPage())).annotations).toEqual([]);
  });
});

describe('pages from another file', () => {
  async function mergeFiles(firstBytes, secondBytes, { mode = 'editable', fieldValues = {} } = {}) {
    const pdfsBySourceId = {
      first: await openBytes(firstBytes),
      second: await openBytes(secondBytes),
    };
    const pages = Object.entries(pdfsBySourceId).flatMap(([sourceId, pdf]) =>
      createSourcePages(sourceId, pdf.pageSizes),
    );
    return exportDraft({ draft: buildDraft({ pages, fieldValues }), pdfsBySourceId, mode });
  }
  const form = buildTextFieldPdf();
  const fieldValues = { first: { name: 'Dana' }, second: { name: 'Łukasz' } };

  it('keep their content although the object numbers are equal', async () => {
    const [first, second] = ['one', 'two'].map(text => buildPdf({ pages: [buildTextPage(text)] }));

    expect(await readPageTexts(await mergeFiles(first, second))).toEqual(['one', 'two']);
  });

  it('draw their own values in fields with equal names', async () => {
    const output = await mergeFiles(form, form, { mode: 'flat', fieldValues });

    expect(await readPageTexts(output)).toEqual(['Dana', 'Łukasz']);
  });

  it('stay fillable under names that do not collide', async () => {
    const pages = await readPdfPages(await mergeFiles(form, form, { fieldValues }));

    expect(pages.flatMap(page => page.widgets)).toMatchObject([
      { fieldName: 'name', fieldValue: 'Dana' },
      { fieldName: 'form_2.name', fieldValue: 'Łukasz' },
    ]);
  });

  it('have links that lead to their own pages although the destination names are equal', async () => {
    const linked = buildCommentPdf('/Subtype /Link /A << /S /GoTo /D (top) >>', {
      catalog: `/Names << /Dests << /Names [(top) [${formatPageRef(0)} /Fit]] >> >>`,
    });

    const output = await loadDocument(await mergeFiles(linked, linked));

    const [link] = await (await output.getPage(2)).getAnnotations();
    expect(await output.getPageIndex(link.dest[0])).toBe(1);
    await output.destroy();
  });

  it('keep a hidden layer hidden', async () => {
    const layered = buildPdf({
      pages: [
        {
          content: '/OC /Draft BDC 0 0 99 99 re f EMC',
          entries: '/Resources << /Properties << /Draft 10 0 R >> >>',
        },
      ],
      objects: { 10: '<< /Type /OCG /Name (Draft) >>' },
      catalog: '/OCProperties << /OCGs [10 0 R] /D << /OFF [10 0 R] >> >>',
    });

    expect(await measureInkBounds(await mergeFiles(buildPdf(), layered), 1)).toBeNull();
  });
});
