import { useTranslation } from 'react-i18next';
import { createMaterialLink, deleteMaterial } from '../../api/courseApi';
import { serverUrl } from '../../api/serverUrl';
import { useApiClient } from '../../hooks/useApiClient';
import { useConfirm } from '../../hooks/useConfirm';
import { useCourseChange } from '../../hooks/useCourses';
import { useFeedback } from '../../hooks/useFeedback';
import { RowMenu } from '../ui';

export function MaterialMenu({ material }) {
  const { t } = useTranslation('courses');
  const client = useApiClient();
  const change = useCourseChange();
  const confirm = useConfirm();
  const { showError } = useFeedback();

  function openMaterial() {
    createMaterialLink(client, material.id).then(
      (link) => window.open(serverUrl + link.url, '_blank', 'noopener'),
      showError,
    );
  }

  function confirmDeletion() {
    confirm({
      title: t('deleteMaterial.title', { title: material.title }),
      message: t('deleteMaterial.message'),
      actionLabel: t('delete'),
      successMessage: t('deleteMaterial.done'),
      isDanger: true,
      onConfirm: () => change(deleteMaterial, material.id),
    });
  }

  const items = [
    { key: 'open', label: t('materials.open'), onClick: openMaterial },
    { key: 'delete', label: t('delete'), danger: true, onClick: confirmDeletion },
  ];
  return <RowMenu name={material.title} items={items} />;
}
