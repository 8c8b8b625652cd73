import { Alert, Flex, Modal, Radio, Typography } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listChangedSections, listConflictingSections } from '../../domain/questionChanges';
import { Badge } from '../ui';
import { SectionComparison } from './SectionComparison';

/** Shows another person's changes. `onResolve` gets the sections in which theirs replace the user's. */
export function ConflictDialog({ conflict, onResolve, onClose }) {
  const { t } = useTranslation('questions');
  const [sideBySection, setSideBySection] = useState({});
  const { base, local, remote, changedState } = conflict;
  const conflictingSections = listConflictingSections(conflict);
  const remoteSides = [
    { label: t('conflict.base'), tone: 'neutral', content: base },
    { label: t('conflict.remote'), tone: 'warning', content: remote },
  ];

  function renderSection(section) {
    if (!conflictingSections.includes(section)) {
      return <SectionComparison key={section} section={section} sides={remoteSides} />;
    }
    return (
      <Flex key={section} vertical gap="small">
        <SectionComparison
          section={section}
          badge={<Badge tone="danger">{t('conflict.both')}</Badge>}
          sides={[...remoteSides, { label: t('conflict.local'), tone: 'primary', content: local }]}
        />
        <Radio.Group
          aria-label={t(`sections.${section}`)}
          value={sideBySection[section] ?? 'local'}
          onChange={(event) =>
            setSideBySection({ ...sideBySection, [section]: event.target.value })
          }
          options={[
            { value: 'remote', label: t('conflict.keepRemote') },
            { value: 'local', label: t('conflict.keepLocal') },
          ]}
          style={{ alignSelf: 'end' }}
        />
      </Flex>
    );
  }

  return (
    <Modal
      open
      centered
      width={860}
      title={t('conflict.title')}
      okText={t('conflict.merge')}
      cancelText={t('cancel')}
      onOk={() =>
        onResolve(conflictingSections.filter((section) => sideBySection[section] === 'remote'))
      }
      onCancel={onClose}
    >
      <Flex vertical gap="middle" style={{ marginBottom: 24 }}>
        <Typography.Text type="secondary">{t('conflict.message')}</Typography.Text>
        {changedState && (
          <Alert
            showIcon
            type="warning"
            title={t('conflict.stateChanged', { state: t(`states.${changedState}`) })}
          />
        )}
        {listChangedSections(base, remote).map(renderSection)}
      </Flex>
    </Modal>
  );
}
