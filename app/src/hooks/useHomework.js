import { useQueryClient } from '@tanstack/react-query';
import {
  deleteHomeworkPhoto,
  fetchHomework,
  submitHomework,
  uploadHomeworkPhoto,
} from '../api/homeworkApi';
import { applyDrafts } from '../domain/homework';
import { homeworkAnswerRequest } from '../storage/requestKinds';
import { useCachedQuery } from './useCachedQuery';
import { homeworkListQueryKey } from './useHomeworkList';
import { useRefresh } from './useRefresh';

const draftOverlay = {
  kinds: [homeworkAnswerRequest],
  apply: (detail, requests) =>
    applyDrafts(
      detail,
      requests.map((request) => request.payload),
    ),
};

/** One HomeworkDetail, unsent drafts included. Its three actions need the network. */
export function useHomework(homeworkId) {
  const queryClient = useQueryClient();
  const refresh = useRefresh();
  const query = useCachedQuery({
    queryKey: ['courses', 'homework', homeworkId],
    fetchData: (client) => fetchHomework(client, homeworkId),
    overlay: draftOverlay,
  });

  // The list is updated in place, so that a reminder ends even if the next fetch fails.
  async function changeHomework(sendRequest) {
    const { homework } = await query.replaceData(sendRequest);
    const replaceItem = (item) => (item.id === homeworkId ? homework : item);
    queryClient.setQueryData(
      homeworkListQueryKey,
      (snapshot) => snapshot && { ...snapshot, data: snapshot.data.map(replaceItem) },
    );
  }

  async function submit(answers) {
    // An untouched answer is left out, so that it cannot erase one saved from another device.
    const finalAnswers = answers
      .filter(({ response }) => response.length > 0)
      .map(({ questionId, response }) => ({ questionId, response }));
    await changeHomework((client) => submitHomework(client, homeworkId, finalAnswers));
    refresh();
  }

  return {
    ...query,
    submit,
    addPhoto: (questionId, file) =>
      changeHomework((client) => uploadHomeworkPhoto(client, homeworkId, questionId, file)),
    deletePhoto: (photoId) =>
      changeHomework((client) => deleteHomeworkPhoto(client, homeworkId, photoId)),
  };
}
