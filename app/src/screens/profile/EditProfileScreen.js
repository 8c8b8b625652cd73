import { CatalogueFallback } from '../../components/forms/profile/CatalogueFallback';
import { EditProfileForm } from '../../components/forms/profile/EditProfileForm';
import { useProfile } from '../../hooks/useProfile';
import { useSubjects } from '../../hooks/useSubjects';

export function EditProfileScreen() {
  const profile = useProfile().data;
  const subjectsQuery = useSubjects();
  if (!subjectsQuery.data) return <CatalogueFallback subjectsQuery={subjectsQuery} />;
  return <EditProfileForm profile={profile} catalogue={subjectsQuery.data} />;
}
