import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/button';
import { FadeInView } from '../../components/fade-in-view';
import { Screen } from '../../components/screen';
import { describeError } from '../../i18n/describe-error';
import { startApp } from '../../state/startup';
import { selectStartup } from '../../state/startup-slice';
import { useTheme } from '../../theme/theme-context';
import { WordmarkHeader } from '../home/wordmark-header';
import { useEraseAllData } from '../settings/use-erase-all-data';
import { FailureView } from './failure-view';
import { BUSY_DELAY_MS } from '../../theme/tokens';

/** Loads the stored data, and then shows children. */
export function StartupGate({ children }) {
  const dispatch = useDispatch();
  const { status, errorCode } = useSelector(selectStartup);

  useEffect(() => {
    dispatch(startApp());
  }, [dispatch]);

  if (status === 'loading') {
    return <StartupProgress />;
  }
  return status === 'failed' ? <StartupFailure code={errorCode} /> : children;
}

function StartupProgress() {
  const { colors } = useTheme();
  return (
    <Screen>
      <WordmarkHeader />
      <FadeInView delayMs={BUSY_DELAY_MS} style={styles.spinner}>
        <ActivityIndicator size="large" color={colors.accent} />
      </FadeInView>
    </Screen>
  );
}

function StartupFailure({ code }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const eraseAllData = useEraseAllData();
  return (
    <FailureView {...describeError(t, { code })}>
      <Button label={t('common.retry')} onPress={() => dispatch(startApp())} />
      {code === 'encryption-key-missing' && (
        <Button variant="text" label={t('settings.erase.label')} onPress={eraseAllData} />
      )}
    </FailureView>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1, justifyContent: 'center' } });
