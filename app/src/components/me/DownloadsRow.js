import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getTotalByteCount } from '../../domain/playback';
import { useDownloadItems } from '../../hooks/useDownloadItems';
import { formatByteCount } from '../../utils/formatByteCount';
import { ListRow } from '../ui';

export function DownloadsRow() {
  const { t } = useTranslation('playback');
  const navigation = useNavigation();
  const { items = [] } = useDownloadItems();
  return (
    <ListRow
      icon="tray-arrow-down"
      title={t('downloads.title')}
      value={items.length > 0 ? formatByteCount(getTotalByteCount(items)) : undefined}
      onPress={() => navigation.navigate('Downloads')}
    />
  );
}
