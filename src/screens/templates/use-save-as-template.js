import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useDialogs } from '../../components/dialog-provider';
import { useToast } from '../../components/toast-provider';
import { useProGate } from '../../components/use-pro-gate';
import { createTemplate } from '../../state/templates';
import { selectTemplateCount } from '../../state/templates-slice';

/** Returns checkTemplateLimit(), which opens the Pro screen and returns false at the free limit. */
export function useTemplateLimit() {
  const checkProGate = useProGate();
  const heldCount = useSelector(selectTemplateCount);
  return () => checkProGate({ feature: 'templates', heldCount });
}

/** Returns saveAsTemplate(summary), which asks for a name and saves a template of that document. */
export function useSaveAsTemplate() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { askText, runBusyTask } = useDialogs();
  const showToast = useToast();
  const checkTemplateLimit = useTemplateLimit();

  return async function saveAsTemplate(summary) {
    if (!checkTemplateLimit()) {
      return;
    }
    const title = await askText({
      title: t('templates.saveAs'),
      message: t('templates.contents'),
      label: t('templates.nameLabel'),
      initialValue: summary.title,
    });
    if (title !== null) {
      await runBusyTask({ title: t('templates.saving'), canCancel: true }, async taskOptions => {
        await dispatch(createTemplate({ documentId: summary.id, title, ...taskOptions }));
        showToast(t('templates.saved'));
      });
    }
  };
}
