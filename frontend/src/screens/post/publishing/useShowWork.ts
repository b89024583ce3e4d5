import { useFocusEffect } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useCallback } from 'react';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';

/** Leaves the form for the published work, once no other screen lies over the form. */
export function useShowWork(workId: string, isPublished: boolean): void {
  const navigation = useAppNavigation();
  useFocusEffect(
    useCallback(() => {
      if (!isPublished) {
        return;
      }
      const below = navigation.getState().routes.at(-2);
      if (below?.name === 'Work' && isEqual(below.params, { workId })) {
        navigation.goBack();
      } else {
        navigation.replace('Work', { workId });
      }
    }, [isPublished, navigation, workId]),
  );
}
