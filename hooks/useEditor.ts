import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Measure } from '@/core/model';
import type { Editor, EditorState } from '@/stores/editor';

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error('useEditor needs an EditorContext above it.');
  return editor;
}

/** Select narrowly: the state changes at every key, and only what selects a changed value is redrawn. */
export const useEditorState = <T>(select: (state: EditorState) => T): T => useStore(useEditor(), select);

export const useMeasure = (): Measure =>
  useEditorState(useShallow(({ calculation: { currencyCode, unit } }) => ({ currencyCode, unit })));
