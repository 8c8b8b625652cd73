import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

export const roleTones = {
  student: 'neutral',
  teacher: 'english',
  editor: 'maths',
  admin: 'specialised',
};

export function RoleBadge({ role }) {
  const { t } = useTranslation();
  return <Badge tone={roleTones[role]}>{t(`roles.${role}`)}</Badge>;
}
