import { useMutation } from '@tanstack/react-query';
import { Button } from 'antd';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../hooks/useFeedback';

/** Save draft and Publish. Each waits for its callback's promise and shows a rejection. */
export function SaveButtons({ canSave, canPublish, onSave, onPublish }) {
  const { t } = useTranslation('questions');
  const { showError } = useFeedback();
  const saving = useMutation({ mutationFn: onSave, onError: showError });
  const publishing = useMutation({ mutationFn: onPublish, onError: showError });
  return (
    <>
      <Button
        disabled={!canSave || publishing.isPending}
        loading={saving.isPending}
        onClick={() => saving.mutate()}
      >
        {t('editor.saveDraft')}
      </Button>
      <Button
        type="primary"
        disabled={!canPublish || saving.isPending}
        loading={publishing.isPending}
        onClick={() => publishing.mutate()}
      >
        {t('editor.publish')}
      </Button>
    </>
  );
}
