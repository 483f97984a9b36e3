import { createSelector } from '@reduxjs/toolkit';
import countBy from 'lodash/countBy';
import round from 'lodash/round';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { PageThumbnail } from '../../canvas/page-preview';
import { ActionBar, ActionBarItem } from '../../components/action-bar';
import { Header } from '../../components/header';
import { Screen } from '../../components/screen';
import { UndoRedoButtons } from '../../components/undo-redo-buttons';
import { findPaperName } from '../../model/paper-sizes';
import { getDisplaySize } from '../../page-layout/page-geometry';
import { selectPages, selectPlacements } from '../../state/editor-selectors';
import { revealRequested, selectViewportCenter } from '../../state/editor-slice';
import { PageList } from './page-list';
import { usePageActions } from './use-page-actions';

const POINTS_PER_INCH = 72;

const selectPlacementCounts = createSelector(selectPlacements, placements =>
  countBy(placements, 'pageId'),
);

function describePaper(t, page) {
  const paperName = findPaperName(page);
  if (paperName) {
    return t(`pages.paper.${paperName}`);
  }
  const { width, height } = getDisplaySize(page);
  return t('pages.paper.custom', {
    width: round(width / POINTS_PER_INCH, 1),
    height: round(height / POINTS_PER_INCH, 1),
  });
}

export function PagesScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const pages = useSelector(selectPages);
  const placementCounts = useSelector(selectPlacementCounts);
  const viewportCenter = useSelector(selectViewportCenter);
  const actions = usePageActions();

  function describePage(page) {
    const count = placementCounts[page.id];
    return count ? t('pages.itemCount', { count }) : describePaper(t, page);
  }

  function openPage(page) {
    dispatch(revealRequested({ pageId: page.id }));
    navigation.goBack();
  }

  return (
    <Screen testID="pages-screen">
      <Header title={t('pages.title')} right={<UndoRedoButtons />} />
      <ActionBar>
        <ActionBarItem
          icon="file-plus-outline"
          label={t('pages.blankPage')}
          onPress={actions.addBlankPage}
        />
        <ActionBarItem
          icon="camera-plus-outline"
          label={t('pages.fromPhotos')}
          onPress={actions.addPhotos}
        />
        <ActionBarItem icon="file-pdf-box" label={t('pages.fromPdf')} onPress={actions.addPdf} />
      </ActionBar>
      <PageList
        pages={pages}
        initialIndex={pages.findIndex(page => page.id === viewportCenter?.pageId)}
        Thumbnail={PageThumbnail}
        describePage={describePage}
        onOpen={openPage}
        onMove={actions.movePage}
        onRotate={actions.rotatePage}
        onDelete={actions.deletePage}
      />
    </Screen>
  );
}
