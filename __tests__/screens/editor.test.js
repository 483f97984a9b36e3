import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { VENDOR_FORM_RECTS } from '../../dev/samples/vendor-form';
import { getCenter } from '../../src/page-layout/box-geometry';
import { DOCUMENT_WIDTH, layoutDocument } from '../../src/page-layout/document-layout';
import { transformPoint } from '../../src/page-layout/matrix';
import { AppError } from '../../src/services/app-error';
import { buildAlteredForm } from '../../test-utils/altered-form';
import { buildDraft } from '../../test-utils/builders';
import { pressControl } from '../../test-utils/render-app';
import { renderAppWithDocument } from '../../test-utils/render-document';

const [FIRST_FRAME] = layoutDocument(buildDraft().pages).frames;
const BLANK_RECT = { x: 300, y: 720, width: 0, height: 0 };

/** Jest has no layout. At this width a screen point is one unit of document space. */
function layOutViewport() {
  const layout = { width: DOCUMENT_WIDTH, height: 700 };
  return act(async () =>
    fireEvent(screen.getByTestId('editor-viewport'), 'layout', { nativeEvent: { layout } }),
  );
}

async function openEditor(file = 'vendorForm') {
  await renderAppWithDocument(file);
  await layOutViewport();
  await screen.findByRole('img', { name: 'Page 1', busy: false });
}

async function openFieldList(file = 'vendorForm') {
  await renderAppWithDocument(file);
  await pressControl('More');
  await pressControl('Fields');
}

function tapRect(rect) {
  const point = transformPoint(FIRST_FRAME.matrix, getCenter(rect));
  return act(async () =>
    fireGestureHandler(getByGestureTestId('viewport-tap'), [{ state: State.ACTIVE, ...point }]),
  );
}

const getPageInput = () => screen.getByTestId('page-text-input');

describe('typing on the page', () => {
  it('is one undo step for each field', async () => {
    await openEditor();
    await tapRect(VENDOR_FORM_RECTS.fullName);
    ['A', 'An', 'Ana'].forEach(text => fireEvent.changeText(getPageInput(), text));

    await pressControl('Undo');

    expect(getPageInput()).toHaveDisplayValue('');
  });

  it('keeps the previous input mounted until the next has the keyboard', async () => {
    await openEditor();
    await tapRect(VENDOR_FORM_RECTS.fullName);
    const previousInput = getPageInput();

    await pressControl('Next field');
    expect(previousInput).toBeOnTheScreen();

    fireEvent(getPageInput(), 'focus');
    expect(previousInput).not.toBeOnTheScreen();
  });

  it('names the characters that the font lacks', async () => {
    await openEditor();
    await tapRect(VENDOR_FORM_RECTS.fullName);

    fireEvent.changeText(getPageInput(), 'Ana 李');

    expect(screen.getByRole('alert')).toHaveTextContent(/cannot be written on the page: 李$/);
  });

  it('says when the text does not fit at the smallest size', async () => {
    await openEditor();
    await tapRect(VENDOR_FORM_RECTS.zip);

    fireEvent.changeText(getPageInput(), '7'.repeat(60));

    expect(screen.getByRole('alert')).toHaveTextContent(/does not fit/);
  });

  it('resumes from the export sheet in a field that would be cut off', async () => {
    await openEditor();
    await tapRect(VENDOR_FORM_RECTS.zip);
    fireEvent.changeText(getPageInput(), '7'.repeat(60));
    await pressControl('Done');
    await screen.findByText('1 answer will be cut off or lose characters.');

    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Show' })[0]));

    expect(getPageInput()).toHaveDisplayValue('7'.repeat(60));
  });

  it("keeps placed text out of the keyboard's dictionary", async () => {
    await openEditor();
    await pressControl('Text');

    await tapRect(BLANK_RECT);

    expect(getPageInput()).toHaveProp('autoCorrect', false);
  });

  it('explains why a read-only field takes no text', async () => {
    await openEditor(await buildAlteredForm(form => form.getField('city').enableReadOnly()));

    await tapRect(VENDOR_FORM_RECTS.city);

    expect(screen.getByText('The form’s author locked this field')).toBeOnTheScreen();
  });
});

describe('tools', () => {
  it('use the color that a second tap chose', async () => {
    await openEditor();
    await pressControl('Date');
    await pressControl('Date');
    await pressControl('Blue', 'radio');

    await tapRect(BLANK_RECT);

    expect(
      within(screen.getByTestId('format-bar')).getByRole('radio', { name: 'Blue' }),
    ).toBeChecked();
  });

  it('stay active after a check mark', async () => {
    await openEditor();
    await pressControl('Check');

    await tapRect(BLANK_RECT);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Check' })).toBeSelected();
  });

  it('write a date into the field that it is aimed at', async () => {
    await openEditor();
    await pressControl('Date');

    await tapRect(VENDOR_FORM_RECTS.city);
    await tapRect(VENDOR_FORM_RECTS.city);

    expect(getPageInput()).toHaveDisplayValue(/^\d\d\/\d\d\/\d{4}$/);
  });
});

it('shows a page that failed to render after Try again', async () => {
  const { services } = await renderAppWithDocument();
  jest
    .spyOn(services.pageRasterizer, 'renderImage')
    .mockRejectedValue(new AppError('render-error', 'injected failure'));
  await layOutViewport();
  await screen.findByText('This page could not be shown');
  services.pageRasterizer.renderImage.mockRestore();

  await pressControl('Try again');

  await screen.findByRole('img', { name: 'Page 1', busy: false });
  expect(screen.queryByText('This page could not be shown')).toBeNull();
});

describe('the Fields list', () => {
  it('chooses a radio button by its printed label', async () => {
    await openFieldList();

    await pressControl('Bank transfer', 'radio');

    expect(screen.getByRole('radio', { name: 'Bank transfer' })).toBeChecked();
  });

  it('refuses text that is longer than its field, and says so', async () => {
    await openFieldList();
    const ssnInput = await screen.findByLabelText('Social security number');

    fireEvent.changeText(ssnInput, '0123456789');

    expect(screen.getByText('This field holds only 9 characters')).toBeOnTheScreen();
    expect(ssnInput).toHaveDisplayValue('');
  });

  it('adds and moves an item with buttons alone', async () => {
    await openFieldList();
    await pressControl('Add to a page');
    await pressControl('Check mark');

    await pressControl('Move right');

    expect(screen.getByRole('button', { name: 'Move right' })).toHaveAccessibilityValue({
      text: '53% from the left, 50% from the top',
    });
  });

  it('keeps the words of added text apart when a tab separates them', async () => {
    await openFieldList();
    await pressControl('Add to a page');
    await pressControl('Text');
    fireEvent.changeText(screen.getByLabelText('Text'), 'Unit\t4B');

    await pressControl('Save');

    expect(
      await screen.findByDisplayValue('Unit 4B', { normalizer: text => text }),
    ).toBeOnTheScreen();
  });

  it('deletes an item', async () => {
    await openFieldList();
    await pressControl('Add to a page');
    await pressControl('Cross');

    await pressControl('Delete');

    expect(await screen.findByText('Deleted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Cross/ })).toBeNull();
  });
});
