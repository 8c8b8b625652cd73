import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchQuestion, publishQuestion } from '../api/questionApi';
import { createContent, toRequestContent } from '../domain/question';
import { listChangedSections, mergeContent } from '../domain/questionChanges';
import { useApiClient } from './useApiClient';
import { useQuestionChange } from './useQuestions';

function createBaseline({ id, revision, content }) {
  return { id, revision, content: createContent(content) };
}

/**
 * Holds the edits of a stored question, and the baseline revision that they started from. When
 * someone else has changed the question since, a write resolves with null and sets `conflict`.
 *
 * @param {Function} saveRequest saveDraft or saveExplanation.
 */
export function useQuestionDraft(question, saveRequest) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const change = useQuestionChange();
  const [baseline, setBaseline] = useState(() => createBaseline(question));
  const [content, setContent] = useState(baseline.content);
  const [remoteQuestion, setRemoteQuestion] = useState(null);
  const isDirty = listChangedSections(baseline.content, content).length > 0;
  const conflict = remoteQuestion && {
    base: baseline.content,
    local: content,
    remote: createContent(remoteQuestion.content),
    changedState: remoteQuestion.state === question.state ? null : remoteQuestion.state,
  };

  /** Takes the server's content as the baseline, and keeps what was typed during the request. */
  function acceptQuestion(stored) {
    const storedBaseline = createBaseline(stored);
    setBaseline(storedBaseline);
    setContent((local) => mergeContent({ base: content, local, remote: storedBaseline.content }));
    return stored;
  }

  async function writeAtRevision(request, from, ...parameters) {
    try {
      return await change(request, from, ...parameters);
    } catch (error) {
      if (error.code !== 'stale_revision') throw error;
    }
    const latest = await fetchQuestion(client, from.id);
    // The revision also advances for changes that this page made, such as retiring the question.
    const hasSameContent =
      listChangedSections(from.content, createContent(latest.content)).length === 0;
    if (hasSameContent && latest.state === question.state)
      return change(request, latest, ...parameters);
    setRemoteQuestion(latest);
    return null;
  }

  async function save() {
    const saved = await writeAtRevision(saveRequest, baseline, toRequestContent(content));
    return saved && acceptQuestion(saved);
  }

  async function publish() {
    const draft = isDirty ? await save() : baseline;
    const published = draft && (await writeAtRevision(publishQuestion, createBaseline(draft)));
    if (published) setBaseline(createBaseline(published));
    return published;
  }

  function resolveConflict(discardedSections) {
    setContent(mergeContent(conflict, discardedSections));
    setBaseline(createBaseline(remoteQuestion));
    setRemoteQuestion(null);
    queryClient.setQueryData(['question', baseline.id], remoteQuestion);
  }

  /** Records a change that the server has stored by another request, such as the group's passage. */
  function applyStoredChanges(changes) {
    setBaseline((current) => ({ ...current, content: { ...current.content, ...changes } }));
    setContent((current) => ({ ...current, ...changes }));
  }

  return {
    content,
    setContent,
    baseline,
    isDirty,
    save,
    publish,
    acceptQuestion,
    applyStoredChanges,
    conflict,
    resolveConflict,
    dismissConflict: () => setRemoteQuestion(null),
  };
}
