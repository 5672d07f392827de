import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useStores } from '@/hooks/useStores';
import { createEditor, type Editor } from '@/stores/editor';
import type { Routes } from '../routes';

/** The Editor of a calculation for as long as its screen lives. Leaving saves, and Back first lowers the keypad. */
export function useOpenEditor({ id, isNew = false }: Routes['Editor']): Editor {
  const stores = useStores();
  const [editor] = useState(() => {
    const calculation = stores.library.find(id);
    if (!calculation) throw new Error(`There is no calculation ${id}.`);
    return createEditor(stores, calculation, isNew);
  });

  useEffect(() => editor.connect(), [editor]);

  useFocusEffect(
    useCallback(() => {
      function lowerKeypad(): boolean {
        const wasUp = editor.getState().input !== 'none';
        editor.hide();
        return wasUp;
      }
      const back =
        Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', lowerKeypad) : null;
      return () => {
        back?.remove();
        void stores.saveNow();
      };
    }, [editor, stores]),
  );

  return editor;
}
