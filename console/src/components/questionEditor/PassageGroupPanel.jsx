import { PlusOutlined } from '@ant-design/icons';
import { Button, Flex, Skeleton, Typography } from 'antd';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import { saveDraft } from '../../api/questionApi';
import { isChoice } from '../../domain/question';
import { useConfirm } from '../../hooks/useConfirm';
import { usePassageGroup, useQuestionChange } from '../../hooks/useQuestions';
import { QuestionStateBadges } from '../questions/QuestionStateBadges';
import { RichText } from '../richText/RichText';
import { RichTextExcerpt } from '../richText/RichTextExcerpt';
import { ErrorState, Panel, RowMenu } from '../ui';
import { PassageIndexField } from './PassageIndexField';
import styles from './questionEditor.module.css';

async function saveOptions(client, questions, options) {
  for (const question of questions)
    await saveDraft(client, question, { ...question.content, options });
}

/** The stored passage of `question` and the other questions that share it. */
export function PassageGroupPanel({ question, content, update, onEditPassage }) {
  const { t } = useTranslation('questions');
  const navigate = useNavigate();
  const confirm = useConfirm();
  const change = useQuestionChange();
  const { id, passageId } = question;
  const group = usePassageGroup(passageId);
  const members = group.data ?? [];
  const otherChoices = members.filter(
    (member) => member.id !== id && isChoice(member.content.type),
  );
  const newQuestionPath = `/questions/new?passageId=${passageId}`;

  function confirmSharing() {
    confirm({
      title: t('group.shareTitle', { count: otherChoices.length }),
      message: t('group.shareMessage'),
      actionLabel: t('group.share'),
      successMessage: t('group.shared'),
      onConfirm: () => change(saveOptions, otherChoices, content.options),
    });
  }

  const menuItems = [
    {
      key: 'share',
      label: t('group.shareOptions'),
      disabled: !isChoice(content.type) || otherChoices.length === 0,
      onClick: confirmSharing,
    },
    {
      key: 'list',
      label: t('group.showInList'),
      onClick: () => navigate(`/questions?passageId=${passageId}`),
    },
    {
      key: 'leave',
      label: t('group.leave'),
      onClick: () => update({ passage: '', passageIndex: null }),
    },
  ];
  const actions = (
    <Flex gap={4}>
      <Button onClick={onEditPassage}>{t('group.edit')}</Button>
      <RowMenu name={t('sections.passage')} items={menuItems} />
    </Flex>
  );

  return (
    <Panel
      title={t('sections.passage')}
      description={group.data && t('group.description', { count: members.length })}
      actions={actions}
    >
      <Flex vertical gap="middle">
        <div className={styles.quote} tabIndex={0}>
          <RichText text={content.passage} activeBlank={content.passageIndex} />
        </div>
        {group.isPending && <Skeleton active title={false} />}
        {group.isError && <ErrorState error={group.error} onRetry={group.refetch} />}
        <ol className={styles.members}>
          {members.map((member) => (
            <li key={member.id} aria-current={member.id === id}>
              <Typography.Text strong>{member.content.passageIndex}</Typography.Text>
              <Link to={`/questions/${member.id}`}>
                <RichTextExcerpt text={member.content.stem || t('untitled')} />
              </Link>
              <QuestionStateBadges question={member} />
            </li>
          ))}
        </ol>
        <Flex wrap gap="small">
          <Button icon={<PlusOutlined aria-hidden />} onClick={() => navigate(newQuestionPath)}>
            {t('group.add')}
          </Button>
          {isChoice(content.type) && (
            <Button
              icon={<PlusOutlined aria-hidden />}
              onClick={() => navigate(`${newQuestionPath}&options=shared`)}
            >
              {t('group.addWithOptions')}
            </Button>
          )}
        </Flex>
        <PassageIndexField
          value={content.passageIndex}
          onChange={(passageIndex) => update({ passageIndex })}
        />
      </Flex>
    </Panel>
  );
}
