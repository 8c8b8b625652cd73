import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns `openSession({id, courseId?})`. Without `courseId` the screen looks the course up. */
export function useOpenSession() {
  const navigation = useNavigation();
  return useCallback(
    ({ id, courseId }) => navigation.navigate('Session', { sessionId: id, courseId }),
    [navigation],
  );
}
