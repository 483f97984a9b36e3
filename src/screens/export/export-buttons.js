import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { ButtonRow } from '../../components/button-row';
import { SPACING } from '../../theme/tokens';

/** Calls onSend(channel), and takes no other tap until its promise has resolved. */
export function ExportButtons({ onSend }) {
  const { t } = useTranslation();
  const [busyChannel, setBusyChannel] = useState(null);

  async function sendFile(channel) {
    setBusyChannel(channel);
    await onSend(channel);
    setBusyChannel(null);
  }

  const getButtonProps = channel => ({
    testID: `export-${channel}`,
    label: t(`export.${channel}`),
    isBusy: busyChannel === channel,
    isDisabled: busyChannel !== null && busyChannel !== channel,
    onPress: () => sendFile(channel),
  });

  return (
    <View style={styles.buttons}>
      <Button icon="export-variant" {...getButtonProps('share')} />
      <ButtonRow>
        <Button variant="secondary" icon="folder-download-outline" {...getButtonProps('save')} />
        <Button variant="secondary" icon="printer-outline" {...getButtonProps('print')} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.sm } });
