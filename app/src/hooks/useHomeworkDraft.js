import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { showErrorToast } from '../components/ui';
import { applyDrafts } from '../domain/homework';
import { homeworkAnswerRequest } from '../storage/requestKinds';
import { useEnqueue } from './useEnqueue';

/** While the student types, at most one request is queued in this time. */
const typingSaveIntervalMs = 1000;

/**
 * The `answers` of a HomeworkDetail as they are being edited. A choice is queued at once; typed text
 * within a second, and also on `saveEdits()`, on leaving the screen and on backgrounding.
 */
export function useHomeworkDraft(detail) {
  const homeworkId = detail.homework.id;
  const enqueue = useEnqueue();
  const [editByQuestionId, setEditByQuestionId] = useState({});
  const unsavedEdits = useRef(new Map());
  const saveTimeoutId = useRef(null);

  const saveEdits = useCallback(async () => {
    clearTimeout(saveTimeoutId.current);
    saveTimeoutId.current = null;
    const edits = [...unsavedEdits.current.values()];
    unsavedEdits.current.clear();
    for (const edit of edits) {
      await enqueue(homeworkAnswerRequest, edit).catch((error) => {
        if (!unsavedEdits.current.has(edit.questionId)) {
          unsavedEdits.current.set(edit.questionId, edit);
        }
        showErrorToast(error);
      });
    }
  }, [enqueue]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveEdits);
    return () => {
      subscription.remove();
      saveEdits();
    };
  }, [saveEdits]);

  function setResponse(question, response) {
    const edit = { homeworkId, questionId: question.id, response };
    setEditByQuestionId((current) => ({ ...current, [question.id]: edit }));
    unsavedEdits.current.set(question.id, edit);
    if (question.options.length > 0) saveEdits();
    else saveTimeoutId.current ??= setTimeout(saveEdits, typingSaveIntervalMs);
  }

  const { answers } = applyDrafts(detail, Object.values(editByQuestionId));
  return { answers, setResponse, saveEdits };
}
