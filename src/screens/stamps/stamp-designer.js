import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ActionBar, ActionBarItem } from '../../components/action-bar';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { StepHeader } from '../../components/step-header';
import { SwitchRow } from '../../components/switch-row';
import { getNextRotation } from '../../model/pages';
import { selectIsProOwned } from '../../state/entitlement-slice';
import { CropStep } from '../photos/crop-step';
import { PreviewLayout } from '../photos/preview-layout';
import { StampOnPage } from './stamp-on-page';

/** stampDesign is the result of useStampDesign. */
export function StampDesigner({ stampDesign, onKeep }) {
  const { t } = useTranslation();
  const isProOwned = useSelector(selectIsProOwned);
  const { design, updateDesign, updatePhoto } = stampDesign;

  if (design.isCropping) {
    return (
      <CropStep
        photo={design.photo}
        hint={t('stamps.cropHint')}
        onApply={quad => updatePhoto({ quad })}
        onCancel={stampDesign.cancelCropping}
      />
    );
  }
  const keepLabels = isProOwned
    ? { label: t('stamps.keep') }
    : { label: t('stamps.keepWithPro'), caption: t('stamps.previewOnly') };
  return (
    <>
      <StepHeader title={t('stamps.newStamp')} onBack={stampDesign.discardDesign} />
      <ActionBar>
        <ActionBarItem icon="crop" label={t('photos.crop')} onPress={stampDesign.startCropping} />
        <ActionBarItem
          icon="rotate-right"
          label={t('photos.rotate')}
          onPress={() => updatePhoto({ rotation: getNextRotation(design.photo.rotation) })}
        />
      </ActionBar>
      <PreviewLayout
        renderPreview={bounds => <StampOnPage preview={design.preview} bounds={bounds} />}
        action={<Button {...keepLabels} onPress={() => onKeep(design)} />}
      >
        <Card>
          <SwitchRow
            label={t('stamps.removeBackground')}
            isOn={design.removesBackground}
            onChange={removesBackground => updateDesign({ removesBackground })}
          />
        </Card>
      </PreviewLayout>
    </>
  );
}
