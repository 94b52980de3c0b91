import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { UsePageTitle } from './types';

export const usePageTitle: UsePageTitle = (title) => {
  useFocusEffect(
    useCallback(() => {
      document.title = title;
    }, [title]),
  );
};
