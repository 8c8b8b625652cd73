import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns `openHomework(homeworkId)`. */
export function useOpenHomework() {
  const navigation = useNavigation();
  return useCallback((homeworkId) => navigation.navigate('Homework', { homeworkId }), [navigation]);
}
