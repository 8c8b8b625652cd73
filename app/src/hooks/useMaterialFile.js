import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { createMaterialLink } from '../api/courseApi';
import { showErrorToast, showToast } from '../components/ui';
import { useServices } from '../context/ServicesContext';
import { getMaterialFileName } from '../domain/course';
import { useOfflineFile } from './useOfflineFile';
import { useRefreshCourses } from './useRefreshCourses';

/** A material's offline file. `open()` downloads it first if need be; failures show a toast. */
export function useMaterialFile(material) {
  const { t } = useTranslation('courses');
  const { files } = useServices();
  const navigation = useNavigation();
  const refreshCourses = useRefreshCourses();
  const file = useOfflineFile(getMaterialFileName(material));

  async function save() {
    try {
      return await file.download((client) => createMaterialLink(client, material.id));
    } catch (error) {
      showErrorToast(error, error.isTransient ? save : undefined);
      // A refusal means that the material or the ownership is gone.
      if (!error.isTransient) refreshCourses();
      return null;
    }
  }

  async function open() {
    const uri = file.uri ?? (await save());
    if (uri && navigation.isFocused()) await files.open(uri, material).catch(showErrorToast);
  }

  function remove() {
    return file.remove().then(() => showToast({ message: t('material.removed') }), showErrorToast);
  }

  return { ...file, save, open, remove };
}
