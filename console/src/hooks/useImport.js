import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { confirmImport, saveRowFix } from '../api/importApi';
import { publishCourseQuestion } from '../api/homeworkApi';
import { publishQuestion } from '../api/questionApi';
import { useApiClient } from './useApiClient';
import { useFeedback } from './useFeedback';
import { useRegradeOffer } from './useRegradeOffer';

export function getRowKey({ sheet = '', rowNumber }) {
  return `${sheet}:${rowNumber}`;
}

/**
 * Holds the fixes of rejected rows, by getRowKey, until `publish` confirms the upload and then
 * publishes each. A retry after a failure repeats only what has not succeeded.
 *
 * @param {{uploadId: string, subject: string, courseId?: string, encoding?: string, fileName?: string}} source
 */
export function useImport(source) {
  const client = useApiClient();
  const { showError } = useFeedback();
  const offerRegrade = useRegradeOffer();
  const [fixes, setFixes] = useState({});
  const [result, setResult] = useState(null);
  const pendingFixes = Object.entries(fixes).filter(([, fix]) => !fix.isPublished);

  function updateFix(key, changes) {
    setFixes((current) => ({ ...current, [key]: { ...current[key], ...changes } }));
  }

  function setFix(row, content) {
    // A conflicting row matches the question of an earlier row, which the fix must not replace.
    const questionId = row.error.code === 'row_conflict' ? undefined : row.questionId;
    const key = getRowKey(row);
    updateFix(key, {
      questionId: fixes[key]?.questionId ?? questionId,
      content,
      isPublished: false,
    });
  }

  async function publishFix(key, fix) {
    if (source.courseId) return publishCourseQuestion(client, source.courseId, fix);
    const draft = await saveRowFix(client, source.subject, fix);
    // The draft is stored even if publishing fails, so a retry must continue from it.
    updateFix(key, { questionId: draft.id, draftRevision: draft.revision });
    return publishQuestion(client, draft);
  }

  async function publishRows() {
    const regradableIds = [];
    if (!result) {
      const report = await confirmImport(client, source);
      setResult(report);
      regradableIds.push(...(report.regradableIds ?? []));
    }
    for (const [key, fix] of pendingFixes) {
      try {
        const question = await publishFix(key, fix);
        updateFix(key, { isPublished: true });
        if (question.canRegrade) regradableIds.push(question.id);
      } catch (error) {
        showError(error);
      }
    }
    offerRegrade(regradableIds);
  }

  const publishing = useMutation({ mutationFn: publishRows, onError: showError });
  return {
    fixes,
    setFix,
    result,
    pendingFixCount: pendingFixes.length,
    publishedFixCount: Object.keys(fixes).length - pendingFixes.length,
    publish: () => publishing.mutate(),
    isPublishing: publishing.isPending,
  };
}
