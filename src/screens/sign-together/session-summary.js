import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Header } from '../../components/header';
import { Icon } from '../../components/icon';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { Screen, ScreenContent, ScreenFooter } from '../../components/screen';
import { TONES } from '../../components/tones';
import { getSignerStatus, listMissingSigners, listSigners } from '../../model/signing-session';
import { SignerAvatar } from './signer-avatar';
import { SIGNER_STATUSES } from './signer-statuses';
import { useEnsureEditable } from './use-ensure-editable';
import { useStartSession } from './use-start-session';

export function SessionSummary({ draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ensureEditable = useEnsureEditable();
  const startSession = useStartSession();
  const signers = listSigners(draft);
  const signedCount = signers.length - listMissingSigners(draft).length;
  const isComplete = signedCount === signers.length;
  return (
    <Screen testID="session-summary">
      <Header title={t('together.title')} />
      <ScreenContent>
        <AppText role="heading" variant="display">
          {isComplete
            ? t('together.handBack.completeTitle')
            : t('together.summary.partlyTitle', { signedCount, total: signers.length })}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {t('together.summary.frozen')}
        </AppText>
        <ListGroup>
          {signers.map(signer => (
            <SignerRow key={signer.id} signer={signer} />
          ))}
        </ListGroup>
        <ListGroup>
          <ListRow
            label={t('together.summary.clear')}
            trailingIcon="eraser"
            isDestructive
            onPress={ensureEditable}
          />
        </ListGroup>
      </ScreenContent>
      <ScreenFooter>
        {isComplete ? (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        ) : (
          <Button label={t('together.summary.resume')} onPress={startSession} />
        )}
      </ScreenFooter>
    </Screen>
  );
}

function SignerRow({ signer }) {
  const { t } = useTranslation();
  const status = getSignerStatus(signer);
  const { icon, tone } = SIGNER_STATUSES[status];
  return (
    <ListRow
      label={signer.name}
      description={t(`together.summary.status.${status}`)}
      leading={<SignerAvatar name={signer.name} size={40} />}
      trailing={<Icon name={icon} color={TONES[tone].content} />}
    />
  );
}
