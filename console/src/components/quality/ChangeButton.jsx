import { useMutation } from '@tanstack/react-query';
import { Button } from 'antd';
import { useFeedback } from '../../hooks/useFeedback';

/** A row's button that is busy while `onChange` runs, and then shows `successText` or the error. */
export function ChangeButton({ onChange, successText, children }) {
  const { showSuccess, showError } = useFeedback();
  const { mutate, isPending } = useMutation({
    mutationFn: onChange,
    onSuccess: () => showSuccess(successText),
    onError: showError,
  });
  return (
    <Button loading={isPending} onClick={() => mutate()}>
      {children}
    </Button>
  );
}
