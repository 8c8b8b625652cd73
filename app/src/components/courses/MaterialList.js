import { useTranslation } from 'react-i18next';
import { EmptyState, ListCard } from '../ui';
import { MaterialRow } from './MaterialRow';

export function MaterialList({ materials, isLocked = false }) {
  const { t } = useTranslation('courses');
  if (materials.length === 0) {
    return (
      <EmptyState
        icon="file-document-outline"
        title={t('material.emptyTitle')}
        message={t('material.emptyMessage')}
      />
    );
  }
  return (
    <ListCard>
      {materials.map((material) => (
        <MaterialRow key={material.id} material={material} isLocked={isLocked} />
      ))}
    </ListCard>
  );
}
