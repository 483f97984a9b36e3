import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useStableCallback } from '../../canvas/use-stable-callback';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Header, HeaderIconButton } from '../../components/header';
import { SectionTitle } from '../../components/list-group';
import { Notice } from '../../components/notice';
import { SaveErrorNotice } from '../../components/save-error-notice';
import { Screen, useContentStyle } from '../../components/screen';
import { selectPlacement } from '../../state/editor-selectors';
import { selectIsFrozen } from '../../state/signing-session';
import { SPACING } from '../../theme/tokens';
import { useChoiceSheet } from '../editor/use-choice-sheet';
import { useEnsureEditable } from '../sign-together/use-ensure-editable';
import { useSigning } from '../signing/use-signing';
import { AddItemSheet } from './add-item-sheet';
import { AdjustItemSheet } from './adjust-item-sheet';
import { AnalysisProgress } from './analysis-progress';
import { selectFieldListRows } from './field-list-rows';
import { InputRow } from './input-row';
import { PlacementRow, SignatureLineRow } from './item-rows';
import { useTextInputFocus } from './use-text-input-focus';

function FieldList({ isFrozen, actions, emptyState }) {
  const { t, i18n } = useTranslation();
  const rows = useSelector(state => selectFieldListRows(state, i18n.language));

  function renderRow({ item: { input, line, placement, page, pageNumber } }) {
    if (input) {
      return <InputRow input={input} isFrozen={isFrozen} actions={actions} />;
    }
    if (line) {
      return <SignatureLineRow line={line} isFrozen={isFrozen} actions={actions} />;
    }
    if (placement) {
      return (
        <PlacementRow placement={placement} page={page} isFrozen={isFrozen} actions={actions} />
      );
    }
    return (
      <SectionTitle>{t('common.pageNumber', { number: pageNumber }).toUpperCase()}</SectionTitle>
    );
  }

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      ListEmptyComponent={emptyState}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      // Android takes the focus from an input that it has clipped.
      removeClippedSubviews={false}
      contentContainerStyle={[useContentStyle(), styles.content]}
    />
  );
}

/** The document as a plain list: the way to fill and sign it with no gesture. */
export function FieldsScreen() {
  const { t } = useTranslation();
  const isFrozen = useSelector(selectIsFrozen);
  const ensureEditable = useEnsureEditable();
  const signing = useSigning();
  const choices = useChoiceSheet();
  const [isAnalyzed, setIsAnalyzed] = useState(false);
  const [isAddOpen, setIsAddOpen] = useState(false);
  const [adjustment, setAdjustment] = useState({ placementId: null, isOpen: false });
  const adjustedPlacement = useSelector(state => selectPlacement(state, adjustment.placementId));

  const finishAnalysis = useCallback(() => setIsAnalyzed(true), []);
  const adjustItem = useCallback(placementId => setAdjustment({ placementId, isOpen: true }), []);
  const startSigning = useStableCallback(signing.startSigning);
  const openChoices = useStableCallback(choices.openChoices);
  const focusActions = useTextInputFocus();
  const actions = useMemo(
    () => ({ adjustItem, startSigning, openChoices, ...focusActions }),
    [adjustItem, startSigning, openChoices, focusActions],
  );

  const addButtonProps = {
    icon: 'plus',
    label: t('editor.fields.add'),
    onPress: () => setIsAddOpen(true),
  };
  const emptyState = (
    <EmptyState
      icon="format-list-checks"
      title={t('editor.fields.emptyTitle')}
      message={t('editor.fields.emptyMessage')}
    >
      <Button isDisabled={isFrozen} {...addButtonProps} />
    </EmptyState>
  );

  return (
    <Screen testID="fields-screen">
      <Header
        title={t('editor.tools.fields')}
        right={<HeaderIconButton isDisabled={isFrozen} {...addButtonProps} />}
      />
      {!isAnalyzed && <AnalysisProgress onFinish={finishAnalysis} />}
      <SaveErrorNotice style={styles.banner} />
      {isFrozen && (
        <Notice
          icon="lock-outline"
          message={t('editor.fields.frozen')}
          action={{ label: t('editor.fields.unfreeze'), onPress: () => ensureEditable() }}
          style={styles.banner}
        />
      )}
      <FieldList
        isFrozen={isFrozen}
        actions={actions}
        emptyState={isAnalyzed ? emptyState : null}
      />
      <AddItemSheet
        isOpen={isAddOpen}
        onClose={() => setIsAddOpen(false)}
        onAdded={adjustItem}
        onSign={startSigning}
      />
      {adjustedPlacement && (
        <AdjustItemSheet
          placement={adjustedPlacement}
          isOpen={adjustment.isOpen}
          onClose={() => setAdjustment({ ...adjustment, isOpen: false })}
        />
      )}
      {choices.choiceSheet}
      {signing.signingSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
  banner: { borderRadius: 0 },
});
