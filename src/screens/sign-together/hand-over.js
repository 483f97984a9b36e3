// The screens between turns, on which the phone changes hands.
import countBy from 'lodash/countBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { FadeInView } from '../../components/fade-in-view';
import { Icon } from '../../components/icon';
import { SaveErrorNotice } from '../../components/save-error-notice';
import { Screen, ScreenContent, ScreenFooter } from '../../components/screen';
import { SIGNATURE_KINDS } from '../../model/signatures';
import { isBoxFilled, listBoxesToSign } from '../../model/signer-boxes';
import { getSignerStatus, listMissingSigners, listSigners } from '../../model/signing-session';
import { createThemedStyles } from '../../theme/theme-context';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useIsShortWindow } from '../editor/use-is-short-window';
import { GuestHeader, useLeaveSession } from './guest-header';
import { joinPhrases } from './join-phrases';
import { SignerAvatar } from './signer-avatar';
import { SIGNER_STATUSES } from './signer-statuses';

const EMBLEM_SIZE = 92;

export function HandOver({ draft, signer: { id, name }, onStart }) {
  const { t } = useTranslation();
  const counts = countBy(
    listBoxesToSign(draft, id).filter(box => !isBoxFilled(box)),
    'kind',
  );
  const phrases = SIGNATURE_KINDS.filter(kind => counts[kind]).map(kind =>
    t(`together.handOver.${kind}`, { count: counts[kind] }),
  );
  const remainingText =
    phrases.length > 0
      ? `${t('together.handOver.remaining', { boxes: joinPhrases(t, phrases) })} `
      : '';
  return (
    <HandOverLayout
      draft={draft}
      emblem={<SignerAvatar name={name} size={EMBLEM_SIZE} />}
      title={t('together.handOver.title', { name })}
      message={remainingText + t('together.handOver.privacy', { name })}
      action={{ label: t('together.handOver.start', { name }), onPress: onStart }}
    />
  );
}

export function HandBack({ draft }) {
  const { t } = useTranslation();
  const leaveSession = useLeaveSession();
  const isComplete = listMissingSigners(draft).length === 0;
  return (
    <HandOverLayout
      draft={draft}
      emblem={
        <Icon
          name={isComplete ? 'check-circle' : 'pause-circle'}
          size={EMBLEM_SIZE}
          color="highlight"
        />
      }
      title={t(
        isComplete ? 'together.handBack.completeTitle' : 'together.handBack.incompleteTitle',
      )}
      message={t('together.handBack.message')}
      action={{ label: t('together.handBack.unlock'), onPress: leaveSession }}
    />
  );
}

function HandOverLayout({ draft, emblem, title, message, action }) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <Screen testID="hand-over" style={styles.screen}>
      <GuestHeader />
      <ScreenContent contentStyle={styles.content}>
        <SaveErrorNotice />
        {!isShortWindow && <FadeInView style={styles.halo}>{emblem}</FadeInView>}
        <AppText role="heading" variant="display" color="onHeader" align="center">
          {title}
        </AppText>
        <AppText color="onHeaderSecondary" align="center">
          {message}
        </AppText>
        <View style={styles.chips}>
          {listSigners(draft).map(signer => (
            <StatusChip key={signer.id} signer={signer} />
          ))}
        </View>
      </ScreenContent>
      <ScreenFooter>
        <Button variant="onHeader" {...action} />
      </ScreenFooter>
    </Screen>
  );
}

function StatusChip({ signer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = getSignerStatus(signer);
  return (
    <View style={styles.chip}>
      <Icon
        name={SIGNER_STATUSES[status].icon}
        size={18}
        color={status === 'signed' ? 'headerAccent' : 'onHeader'}
      />
      <AppText variant="detail" color="onHeader" style={styles.chipLabel}>
        {t(`together.chips.${status}`, { name: signer.name })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { backgroundColor: colors.header },
  content: { justifyContent: 'center' },
  halo: {
    width: EMBLEM_SIZE + 40,
    height: EMBLEM_SIZE + 40,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.headerSurface,
  },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.headerSurface,
  },
  chipLabel: { flexShrink: 1 },
}));
