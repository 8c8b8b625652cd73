import { useEffect, useEffectEvent, useRef } from 'react';

import { useEnqueue } from '../../hooks/useEnqueue';
import { useRefresh } from '../../hooks/useRefresh';
import { examSelfMarkRequest } from '../../storage/requestKinds';
import { PointsPicker } from '../question/PointsPicker';
import { showErrorToast } from '../ui';

/** Queues each mark for a written `item` as it is chosen, so leaving the screen loses none. */
export function SelfMarkPicker({ resultId, item }) {
  const enqueue = useEnqueue();
  const refresh = useRefresh();
  const hasMarkedRef = useRef(false);
  const { question, status, score } = item;

  // Marks change the result list and the notebook, which are fetched once, when marking ends.
  const refreshIfMarked = useEffectEvent(() => hasMarkedRef.current && refresh());
  useEffect(() => () => void refreshIfMarked(), []);

  function saveMark(points) {
    hasMarkedRef.current = true;
    enqueue(examSelfMarkRequest, { resultId, questionId: question.id, points }).catch((error) =>
      showErrorToast(error),
    );
  }

  return (
    <PointsPicker
      points={status === 'unmarked' ? undefined : score}
      maxPoints={question.points}
      onChange={saveMark}
    />
  );
}
