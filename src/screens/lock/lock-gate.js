import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CoveredLayer } from '../../components/covered-layer';
import { selectLock } from '../../state/lock-slice';
import { createThemedStyles } from '../../theme/theme-context';
import { LockPrompt } from './lock-prompt';
import { useBackgroundLock } from './use-background-lock';

/** Hides children while the app is locked. They stay mounted, so unlocking returns to the same work. */
export function LockGate({ children }) {
  const styles = useStyles();
  const { isLocked, needsAuthentication } = useSelector(selectLock);
  useBackgroundLock();
  return (
    <>
      <CoveredLayer isCovered={isLocked}>{children}</CoveredLayer>
      {isLocked && (
        <View testID="lock-screen" style={styles.cover}>
          {needsAuthentication && <LockPrompt />}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.header },
}));
