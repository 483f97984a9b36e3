import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text';
import { Card } from '../../components/card';
import { Header } from '../../components/header';
import { ListRow } from '../../components/list-row';
import { Screen, useContentStyle } from '../../components/screen';
import { SPACING } from '../../theme/tokens';
// Written by scripts/generate-licenses.js after each install.
import licenses from './licenses.json';

const joinWrappedLines = text => text.replace(/(\S) *\r?\n *(?=\S)/g, '$1 ');

export function LicensesScreen() {
  const { t } = useTranslation();
  return (
    <Screen testID="licenses-screen">
      <Header title={t('settings.about.licenses')} />
      <FlatList
        data={licenses}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <LicenseCard {...item} />}
        contentContainerStyle={useContentStyle()}
      />
    </Screen>
  );
}

function LicenseCard({ name, license, text }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const expanderProps = text !== '' && {
    'aria-expanded': isExpanded,
    trailingIcon: isExpanded ? 'chevron-up' : 'chevron-down',
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Card style={styles.card}>
      <ListRow label={name} description={license} {...expanderProps} />
      {isExpanded && (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {joinWrappedLines(text)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm },
  text: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
