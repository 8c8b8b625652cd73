import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles';
import { Text } from '../ui';

export function PeerStatistics({ statistics }) {
  const styles = useStyles();
  const { t } = useTranslation('notes');
  const { studentCount, correctCount, commonWrongChoice } = statistics;
  const percent = Math.round((100 * correctCount) / studentCount);
  return (
    <View style={styles.statistics}>
      <Text weight="medium">
        {t(commonWrongChoice ? 'statistics.withChoice' : 'statistics.share', {
          percent,
          letters: commonWrongChoice,
        })}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('statistics.source', { studentCount })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  statistics: { paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.border },
}));
