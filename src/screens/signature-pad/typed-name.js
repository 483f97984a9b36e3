// The parts of the Type tab. typedName is the result of useTypedName.
import startCase from 'lodash/startCase';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text';
import { Notice } from '../../components/notice';
import { TextField } from '../../components/text-field';
import { useTheme } from '../../theme/theme-context';
import { SPACING } from '../../theme/tokens';
import { PaperCard } from './paper-card';
import { SampleTiles } from './sample-tiles';
import { SignatureImage } from './signature-image';

const INPUT_PROPS_BY_KIND = {
  signature: { autoCapitalize: 'words', autoComplete: 'name', maxLength: 60 },
  initials: { autoCapitalize: 'characters', autoComplete: 'off', maxLength: 10 },
};

export function TypedNameField({ kind, typedName }) {
  const { t } = useTranslation();
  const { text, setText, samples, missingCharacters } = typedName;
  const characters = missingCharacters.join(' ');
  const isUnwritable = characters !== '' && samples.length === 0;
  return (
    <TextField
      label={t(`signatures.type.label.${kind}`)}
      value={text}
      onChangeText={setText}
      hint={characters && t('signatures.type.someFontsHidden', { characters })}
      error={isUnwritable && t('signatures.type.noFont', { characters })}
      autoCorrect={false}
      enterKeyHint="done"
      {...INPUT_PROPS_BY_KIND[kind]}
    />
  );
}

export function TypedNamePreview({ typedName: { isLoading, selectedSample }, color, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <PaperCard style={[styles.preview, style]}>
      {isLoading && <ActivityIndicator color={colors.paperAccent} />}
      {selectedSample && (
        <SignatureImage outline={selectedSample.outline} color={color} style={styles.image} />
      )}
      {!isLoading && !selectedSample && (
        <AppText variant="detail" color="paperInkSecondary" align="center">
          {t('signatures.type.emptyPreview')}
        </AppText>
      )}
    </PaperCard>
  );
}

export function FontPicker({ typedName, color }) {
  const { t } = useTranslation();
  const { samples, selectedSample, setFontId, error, retryLoading } = typedName;
  if (error) {
    return (
      <Notice
        tone="danger"
        message={t('signatures.type.loadFailed')}
        action={{ label: t('common.retry'), onPress: retryLoading }}
      />
    );
  }
  if (!selectedSample) {
    return null;
  }
  return (
    <SampleTiles
      label={t('signatures.type.fonts')}
      options={samples.map(sample => ({ ...sample, label: startCase(sample.id) }))}
      selectedId={selectedSample.id}
      color={color}
      minTileWidth="30%"
      onSelect={setFontId}
    />
  );
}

const styles = StyleSheet.create({
  preview: { justifyContent: 'center', paddingHorizontal: SPACING.xl },
  image: { height: 80 },
});
