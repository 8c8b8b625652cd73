import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Text } from '../ui';
import { AnswerGrid } from './AnswerGrid';

/** Starts a new section wherever the title changes. */
function splitIntoSections(items) {
  const sections = [];
  items.forEach(({ sectionTitle, ...cell }, index) => {
    if (sections.at(-1)?.title !== sectionTitle) sections.push({ title: sectionTitle, cells: [] });
    sections.at(-1).cells.push({ index, ...cell });
  });
  return sections;
}

/**
 * The answer sheet of a practice, homework or paper.
 *
 * @param {object} props
 * @param {{sectionTitle: string, status: 'unanswered' | 'answered' | 'correct' | 'wrong',
 *   isFlagged?: boolean}[]} props.items One for each question, in order.
 * @param {{label: string, onPress: () => void}} props.action The button that ends the work.
 */
export function AnswerSheet({ visible, items, currentIndex, action, onSelect, onClose }) {
  const { t } = useTranslation('question');
  const left = items.filter((item) => item.status === 'unanswered').length;
  const flagged = items.filter((item) => item.isFlagged).length;
  const progressKey = flagged > 0 ? 'sheet.flaggedProgress' : 'sheet.progress';
  return (
    <BottomSheet
      visible={visible}
      title={t('sheet.title')}
      caption={t(progressKey, { answered: items.length - left, flagged, left })}
      footer={<Button {...action} />}
      onClose={onClose}
    >
      {splitIntoSections(items).map(({ title, cells }) => (
        <Fragment key={cells[0].index}>
          <Text role="heading" variant="label" color="textMuted">
            {title}
          </Text>
          <AnswerGrid cells={cells} currentIndex={currentIndex} onSelect={onSelect} />
        </Fragment>
      ))}
    </BottomSheet>
  );
}
