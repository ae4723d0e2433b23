import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

const APP_NAME = 'Rightaway';

export function DocumentTitle({ title }: { title: string }) {
  useFocusEffect(
    useCallback(() => {
      document.title = title === APP_NAME ? title : `${title} · ${APP_NAME}`;
    }, [title]),
  );
  return null;
}
