import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui';

export function PurchasesRow() {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="receipt-text-outline"
      title={t('title')}
      onPress={() => navigation.navigate('Purchases')}
    />
  );
}
