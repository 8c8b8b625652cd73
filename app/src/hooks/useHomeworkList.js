import { fetchHomeworkList } from '../api/homeworkApi';
import { applyDraftState } from '../domain/homework';
import { homeworkAnswerRequest } from '../storage/requestKinds';
import { useCachedQuery } from './useCachedQuery';

/** It starts with `courses`, so a change of ownership fetches the list again. */
export const homeworkListQueryKey = ['courses', 'homeworkList'];

const draftOverlay = {
  kinds: [homeworkAnswerRequest],
  apply(homeworkList, requests) {
    const drafts = requests.map((request) => request.payload);
    return homeworkList.map((homework) => applyDraftState(homework, drafts));
  },
};

/** The homework of every owned course, by due date. */
export function useHomeworkList() {
  return useCachedQuery({
    queryKey: homeworkListQueryKey,
    fetchData: fetchHomeworkList,
    overlay: draftOverlay,
  });
}
