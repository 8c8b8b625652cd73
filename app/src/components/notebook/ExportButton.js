import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { groupBySubject } from '../../domain/notebook';
import { useNotebookExport } from '../../hooks/useNotebookExport';
import { sizes, useTheme } from '../../styles';
import { ConfirmDialog, IconButton, showToast } from '../ui';

const maxExportCount = 200;

/** Exports the first `maxExportCount` of `items` as a PDF, one subject after another. */
export function ExportButton({ items }) {
  const { t } = useTranslation('notebook');
  const { colors } = useTheme();
  const exportQuestions = useNotebookExport();
  const [stage, setStage] = useState('closed');
  const isTruncated = items.length > maxExportCount;

  // The dialog closes first, because on iOS it would cover the share sheet.
  async function createPdf() {
    setStage('exporting');
    const questionIds = groupBySubject(items, [])
      .flatMap((group) => group.items)
      .slice(0, maxExportCount)
      .map((item) => item.questionId);
    try {
      await exportQuestions(questionIds);
    } catch (error) {
      console.warn('Notebook not exported', error);
      showToast({ message: t('export.failed'), icon: 'alert-circle-outline' });
    }
    setStage('closed');
  }

  return (
    <>
      {stage === 'exporting' ? (
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={colors.primary}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon="printer-outline"
          label={t('export.open')}
          disabled={items.length === 0}
          onPress={() => setStage('confirming')}
        />
      )}
      <ConfirmDialog
        visible={stage === 'confirming'}
        title={t(isTruncated ? 'export.truncatedTitle' : 'export.title', {
          count: Math.min(items.length, maxExportCount),
        })}
        message={t(isTruncated ? 'export.truncatedMessage' : 'export.message')}
        confirmLabel={t('export.confirm')}
        onConfirm={createPdf}
        onCancel={() => setStage('closed')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget },
});
