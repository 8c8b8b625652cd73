import { useNavigation } from '@react-navigation/native';
import { createMaterialLink } from '../api/courseApi';
import { showErrorToast } from '../components/ui';
import { useServices } from '../context/ServicesContext';
import { getMaterialFileName } from '../domain/course';
import { useOfflineFile } from './useOfflineFile';

/** A material's offline file; see useOfflineFile. `open()` downloads it first if need be. */
export function useMaterialFile(material) {
  const { files } = useServices();
  const navigation = useNavigation();
  const { courseId, byteCount } = material;
  const file = useOfflineFile(
    { name: getMaterialFileName(material), courseId, byteCount, material },
    (client) => createMaterialLink(client, material.id),
  );

  async function open() {
    const uri = file.uri ?? (await file.save());
    if (uri && navigation.isFocused()) await files.open(uri, material).catch(showErrorToast);
  }

  return { ...file, open };
}
