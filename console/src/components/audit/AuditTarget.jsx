import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { Flex, Typography } from 'antd';
import { useTranslation } from 'react-i18next';
import { useSubjects } from '../../hooks/useSubjects';
import { RichTextExcerpt } from '../richText/RichTextExcerpt';
import { Caption } from '../ui';

/** Names what an entry changed, over those of its details that have a text in `audit:details`. */
export function AuditTarget({ entry }) {
  const { t, i18n } = useTranslation('audit');
  const localizeName = useLocalizedName();
  const subjects = useSubjects().data ?? [];
  const { action, targetId, targetName, details } = entry;

  const subject = subjects.find(({ code }) => code === (details.subject ?? targetId));
  const subjectName = localizeName(subject?.name);
  const ownName = targetName ?? details.title ?? details.stem ?? details.email ?? details.fileName;
  const fallbackName = action.startsWith('user.') ? t('deletedAccount') : targetId;
  const name = ownName || localizeName(details.name) || subjectName || fallbackName;
  const detailTexts = Object.entries(details)
    .filter(([key, value]) => value !== 0 && i18n.exists(`audit:details.${key}`))
    .map(([key, value]) => t(`details.${key}`, { value: translateValue(value) }));

  function translateValue(value) {
    return typeof value === 'string' ? t([`roles.${value}`, `bulkActions.${value}`], value) : value;
  }

  return (
    <Flex vertical>
      {name === details.stem ? (
        <RichTextExcerpt text={name} />
      ) : (
        <Typography.Text ellipsis title={name}>
          {name}
        </Typography.Text>
      )}
      <Caption>
        {[name !== subjectName && subjectName, ...detailTexts].filter(Boolean).join(' · ')}
      </Caption>
    </Flex>
  );
}
