import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { Flex, Typography } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { replacePresets } from '../../api/syllabusApi';
import { useConfirm } from '../../hooks/useConfirm';
import { useSyllabusChange } from '../../hooks/useSyllabus';
import { Badge, ListTable, Panel, RowMenu } from '../ui';
import { PresetDialog } from './PresetDialog';

const tracks = ['academic', 'professional'];

/** The papers that onboarding suggests for a specialised subject, on each track. */
export function PresetPanel({ subject, subjects, presets }) {
  const { t } = useTranslation('syllabus');
  const localizeName = useLocalizedName();
  const change = useSyllabusChange();
  const confirm = useConfirm();
  const [editedRow, setEditedRow] = useState(null);
  const rows = tracks.map((track) => ({
    track,
    ...presets.find((preset) => preset.track === track),
  }));

  /** Replaces the preset of `track` with `replacements`, which holds one preset or none. */
  function saveTrack(track, replacements) {
    const items = [...presets.filter((preset) => preset.track !== track), ...replacements];
    return change(replacePresets, subject.code, items);
  }

  function confirmRemove({ track }) {
    confirm({
      title: t('presets.removeTitle', { track: t(`tracks.${track}`) }),
      message: t('presets.removeMessage'),
      actionLabel: t('presets.remove'),
      successMessage: t('saved'),
      isDanger: true,
      onConfirm: () => saveTrack(track, []),
    });
  }

  function renderPaper(paper) {
    const paperSubject = subjects.find(({ code }) => code === paper.subject);
    const variant = paperSubject.variants.find(({ code }) => code === paper.variant);
    return <Badge key={paper.subject}>{localizeName((variant ?? paperSubject).name)}</Badge>;
  }

  function renderPapers(papers) {
    if (!papers)
      return <Typography.Text type="secondary">{t('presets.notOffered')}</Typography.Text>;
    return (
      <Flex wrap gap={4}>
        {papers.map(renderPaper)}
      </Flex>
    );
  }

  function renderMenu(row) {
    const items = [
      { key: 'edit', label: t('edit'), onClick: () => setEditedRow(row) },
      {
        key: 'remove',
        label: t('presets.remove'),
        danger: true,
        disabled: !row.papers,
        onClick: () => confirmRemove(row),
      },
    ];
    return <RowMenu name={t(`tracks.${row.track}`)} items={items} />;
  }

  const columns = [
    {
      title: t('presets.track'),
      dataIndex: 'track',
      width: 140,
      render: (track) => t(`tracks.${track}`),
    },
    { title: t('presets.major'), dataIndex: 'name', render: localizeName },
    { title: t('presets.papers'), dataIndex: 'papers', render: renderPapers },
    { title: t('actions'), key: 'actions', align: 'right', width: 88, render: renderMenu },
  ];
  return (
    <Panel isFlush title={t('presets.title')} description={t('presets.description')}>
      <ListTable rowKey="track" columns={columns} rows={rows} minWidth={640} />
      {editedRow && (
        <PresetDialog
          preset={editedRow}
          subject={subject}
          subjects={subjects}
          onSave={(preset) => saveTrack(preset.track, [preset])}
          onClose={() => setEditedRow(null)}
        />
      )}
    </Panel>
  );
}
