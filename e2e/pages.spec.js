import { exportDocument, openFile } from './support/documents';
import { tapTool } from './support/editor';
import { holdAndDrag } from './support/hold-and-drag';
import { expect, test } from './support/test';

test('acceptance 9: the export has the order of the dragged and deleted pages', async ({
  phone,
}) => {
  await openFile(phone, 'agreement');
  await tapTool(phone, 'pages');
  const handles = phone.page.getByTestId('drag-handle');
  const [firstBox, thirdBox] = [
    await handles.nth(0).boundingBox(),
    await handles.nth(2).boundingBox(),
  ];

  await holdAndDrag(phone, handles.nth(2), { offset: { x: 0, y: firstBox.y - thirdBox.y } });
  await expect(phone.getControl('Undo')).toBeEnabled();
  await phone.tapControl('Delete page 2');
  await phone.tapControl('Back');
  const { pages } = await exportDocument(phone);

  expect(pages.map(page => page.text.match(/Part \d/)[0])).toEqual(['Part 3', 'Part 2']);
});

test('a page added to 1,000 others is shown and can be opened', async ({ phone }) => {
  await openFile(phone, 'longDocument');
  await tapTool(phone, 'pages');

  await phone.tapControl('Blank page');
  await expect(phone.getText('Page 1001')).toBeInViewport();
  expect(await phone.page.getByTestId('page-row').count()).toBeLessThan(40);
  await phone.getText('Page 1001').tap();

  await expect(phone.page.getByTestId('page-sheet-1001')).toBeInViewport();
});
