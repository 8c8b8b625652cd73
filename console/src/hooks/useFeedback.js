import { App } from 'antd';
import { getErrorMessage, getFieldErrorMessage } from '../locales/errorMessages';

/** Converts a dotted path, such as `variants.0.code`, to the name of a form field. */
function parseFieldPath(path) {
  return path.split('.').map((segment) => (/^\d+$/.test(segment) ? Number(segment) : segment));
}

/**
 * Returns `showSuccess(text)`, `showError(error)` and `showFormError(form, error)`. The last puts
 * each of `error.fields` beside its Ant Design field and focuses the first; an error that has no
 * field on the form is shown as a toast.
 */
export function useFeedback() {
  const { message } = App.useApp();

  function showSuccess(text) {
    message.success(text);
  }

  function showError(error) {
    message.error(getErrorMessage(error));
  }

  function showFormError(form, error) {
    const formPaths = form.getFieldsError().map(({ name }) => name.join('.'));
    const entries = Object.entries(error.fields ?? {});
    const fields = entries
      .filter(([path]) => formPaths.includes(path))
      .map(([path, reason]) => ({
        name: parseFieldPath(path),
        errors: [getFieldErrorMessage(error, reason)],
      }));
    form.setFields(fields);
    if (fields.length > 0) form.scrollToField(fields[0].name, { block: 'center', focus: true });
    if (fields.length === 0 || fields.length < entries.length) showError(error);
  }

  return { showSuccess, showError, showFormError };
}
