import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { ButtonRow } from '../../components/button-row';
import { StepHeader } from '../../components/step-header';
import { createRectQuad } from '../../imaging/quad';
import { CropStage } from './crop-stage';
import { PreviewLayout } from './preview-layout';

/** Lets the user move the four corners of photo's quad, and calls onApply(quad). */
export function CropStep({ photo, hint, onApply, onCancel }) {
  const { t } = useTranslation();
  const [quad, setQuad] = useState(photo.quad);
  return (
    <>
      <StepHeader title={t('photos.crop')} onBack={onCancel} />
      <PreviewLayout
        renderPreview={size => (
          <CropStage photo={photo} quad={quad} size={size} onChange={setQuad} />
        )}
        action={<Button label={t('common.done')} onPress={() => onApply(quad)} />}
      >
        <AppText variant="detail" color="textSecondary" align="center">
          {hint}
        </AppText>
        <ButtonRow>
          {photo.detectedQuad && (
            <Button
              variant="secondary"
              isCompact
              icon="auto-fix"
              label={t('photos.findEdges')}
              onPress={() => setQuad(photo.detectedQuad)}
            />
          )}
          <Button
            variant="secondary"
            isCompact
            icon="crop-free"
            label={t('photos.wholePhoto')}
            onPress={() => setQuad(createRectQuad(photo.displaySize))}
          />
        </ButtonRow>
      </PreviewLayout>
    </>
  );
}
