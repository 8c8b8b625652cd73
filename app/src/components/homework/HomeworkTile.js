import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { splitHomework } from '../../domain/homework';
import { useHomeworkList } from '../../hooks/useHomeworkList';
import { StatTile } from '../home/StatTile';

/** Home's count of unsubmitted homework. It is absent until a course has set any. */
export function HomeworkTile() {
  const { t } = useTranslation('homework');
  const navigation = useNavigation();
  const homeworkList = useHomeworkList().data ?? [];
  if (homeworkList.length === 0) return null;
  return (
    <StatTile
      icon="clipboard-edit-outline"
      tone="primary"
      value={splitHomework(homeworkList).open.length}
      label={t('dueTile')}
      onPress={() => navigation.navigate('HomeworkList')}
    />
  );
}
