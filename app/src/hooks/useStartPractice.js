import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * @typedef {object} PracticeRequest
 * @property {string} [subject] Required unless the questions come from ids or the notebook.
 * @property {string[]} [chapterIds] A parent chapter includes its children.
 * @property {boolean} [wrongOnly] Only unmastered notebook questions.
 * @property {string[]} [questionIds] Exactly these questions.
 * @property {boolean} [isRedo] A notebook redo, whose attempts count towards mastery. Without
 *   `questionIds`, it takes the most overdue unmastered questions.
 * @property {number} [examYear]
 * @property {boolean} [pastPapersOnly]
 * @property {number} [publishedAfterMs] Only questions that were published later.
 * @property {string} [taskId] The plan task that finishing the practice ticks.
 */

/**
 * Returns `startPractice(request)`. The Practice screen selects the questions, and says so when
 * none match.
 *
 * @returns {(request: PracticeRequest) => void}
 */
export function useStartPractice() {
  const navigation = useNavigation();
  return useCallback((request) => navigation.navigate('Practice', { request }), [navigation]);
}
