import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useLatest } from '@/hooks/useLatest';
import { useToast } from '@/hooks/useToast';

/**
 * Shows `message` when the screen is left with a draft. Returns a function to call after a save,
 * just before navigating away, which turns the message off.
 */
export function useDraftKeptToast(hasDraft: () => boolean, message: string): () => void {
  const navigation = useNavigation();
  const showToast = useToast();
  const isSavedRef = useRef(false);
  const announceDraftRef = useLatest(() => {
    if (!isSavedRef.current && hasDraft()) showToast({ message });
  });
  useEffect(
    () => navigation.addListener('beforeRemove', () => announceDraftRef.current()),
    [navigation, announceDraftRef],
  );
  return () => {
    isSavedRef.current = true;
  };
}
