import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ActionBar, ActionBarItem } from '../../components/action-bar';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Header } from '../../components/header';
import { Screen, ScreenContent } from '../../components/screen';
import { useSwipeBackDisabled } from '../../components/use-swipe-back-disabled';
import { selectIsProOwned } from '../../state/entitlement-slice';
import { StampDesigner } from './stamp-designer';
import { StampGrid } from './stamp-grid';
import { useStampDesign } from './use-stamp-design';
import { useStamps } from './use-stamps';

function NoStamps({ libraryAction, cameraAction }) {
  const { t } = useTranslation();
  const isProOwned = useSelector(selectIsProOwned);
  return (
    <ScreenContent>
      <EmptyState
        icon="stamper"
        title={t('stamps.empty.title')}
        message={t('stamps.empty.message')}
      >
        <Button {...libraryAction} />
        <Button variant="secondary" {...cameraAction} />
        {!isProOwned && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t('stamps.previewIsFree')}
          </AppText>
        )}
      </EmptyState>
    </ScreenContent>
  );
}

export function StampsScreen({ navigation }) {
  const { t } = useTranslation();
  const stampDesign = useStampDesign();
  const { stamps, placeSavedStamp, saveAndPlaceDesign, deleteStamp } = useStamps({
    onPlaced: closeScreen,
  });
  useSwipeBackDisabled();

  function closeScreen() {
    stampDesign.allowLeaving();
    navigation.goBack();
  }

  if (stampDesign.design) {
    return (
      <Screen testID="stamps-screen">
        <StampDesigner stampDesign={stampDesign} onKeep={saveAndPlaceDesign} />
      </Screen>
    );
  }
  const libraryAction = {
    icon: 'image-plus-outline',
    label: t('stamps.choosePhoto'),
    onPress: () => stampDesign.startDesign('library'),
  };
  const cameraAction = {
    icon: 'camera-plus-outline',
    label: t('photos.sources.camera'),
    onPress: () => stampDesign.startDesign('camera'),
  };
  return (
    <Screen testID="stamps-screen">
      <Header title={t('stamps.title')} />
      {stamps?.length === 0 && (
        <NoStamps libraryAction={libraryAction} cameraAction={cameraAction} />
      )}
      {stamps?.length > 0 && (
        <>
          <ActionBar>
            <ActionBarItem {...libraryAction} />
            <ActionBarItem {...cameraAction} />
          </ActionBar>
          <StampGrid stamps={stamps} onPlace={placeSavedStamp} onDelete={deleteStamp} />
        </>
      )}
    </Screen>
  );
}
