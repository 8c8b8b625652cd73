import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles';
import { NoteText } from '../notes/NoteText';
import { ReportSheet } from '../notes/ReportSheet';
import { Button } from '../ui';
import { NotebookStatus } from './NotebookStatus';
import { PeerStatistics } from './PeerStatistics';

/** Everything under the explanation of an answered practice question. */
export function AnswerExtras({ question, statistics, isRedo }) {
  const { t } = useTranslation('notes');
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <NoteText questionId={question.id} />
      {statistics && <PeerStatistics statistics={statistics} />}
      <NotebookStatus questionId={question.id} isRedo={isRedo} />
      <Button
        variant="muted"
        size="small"
        icon="message-alert-outline"
        label={t('report.title')}
        onPress={() => setIsReporting(true)}
        style={styles.report}
      />
      {isReporting && <ReportSheet question={question} onClose={() => setIsReporting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  report: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
