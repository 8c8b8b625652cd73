import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PaperHero } from '../../components/exam/PaperHero';
import { PastResults } from '../../components/exam/PastResults';
import {
  Banner,
  Button,
  Card,
  Header,
  Icon,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  Text,
  showErrorToast,
} from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMockResults } from '../../hooks/useMockResults';
import { useRefresh } from '../../hooks/useRefresh';
import { useStartMockExam } from '../../hooks/useStartMockExam';
import { spacing } from '../../styles';

const ruleIcons = {
  clock: 'timer-outline',
  saving: 'content-save-check-outline',
  written: 'pencil-outline',
};

export function MockBriefingScreen({ route, navigation }) {
  const { paper } = route.params;
  const { t } = useTranslation(['exam', 'question']);
  const isOnline = useIsOnline();
  const { results, openExams } = useMockResults();
  const refresh = useRefresh();
  const start = useStartMockExam();
  const isOfPaper = ({ paperId }) => paperId === paper.id;
  const openExam = openExams.find(isOfPaper);
  const hasWrittenSection = paper.sections.some(({ type }) => type === 'written');
  const ruleNames = Object.keys(ruleIcons).filter(
    (name) => name !== 'written' || hasWrittenSection,
  );
  const showExam = (resultId) => navigation.replace('MockExam', { resultId });

  function startExam() {
    start.mutate(paper.id, { onSuccess: showExam, onError: (error) => showErrorToast(error) });
  }

  const footer = openExam ? (
    <Button label={t('continue')} onPress={() => showExam(openExam.id)} />
  ) : (
    <>
      {!isOnline && <Banner icon="wifi-off" message={t('briefing.offline')} />}
      <Button
        icon="play"
        label={t('briefing.start')}
        disabled={!isOnline}
        loading={start.isPending}
        onPress={startExam}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('briefing.title')} />} footer={footer} onRefresh={refresh}>
      <PaperHero paper={paper} />
      <ListCard>
        {paper.sections.map((section, index) => (
          <ListRow
            key={index}
            title={section.name}
            subtitle={t('briefing.questionCount', { count: section.questionCount })}
            value={t('question:marks', { count: section.totalPoints })}
          />
        ))}
      </ListCard>
      <SectionHeader title={t('briefing.rules')} />
      <Card style={styles.rules}>
        {ruleNames.map((name) => (
          <View key={name} style={styles.rule}>
            <Icon name={ruleIcons[name]} size={20} color="primary" />
            <Text style={styles.ruleText}>{t(`briefing.${name}Rule`)}</Text>
          </View>
        ))}
      </Card>
      <PastResults title={t('briefing.pastResults')} results={results.filter(isOfPaper)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rules: { gap: spacing.md },
  rule: { flexDirection: 'row', gap: spacing.md },
  ruleText: { flex: 1 },
});
