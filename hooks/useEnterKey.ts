import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { outcomeOf } from '@/core/outcome';
import { useEditor } from './useEditor';
import { useFormat } from './useLocale';

/** ↵, which also reads out the result of the line that it finishes. */
export function useEnterKey(): () => boolean {
  const { t } = useTranslation();
  const editor = useEditor();
  const format = useFormat();
  return useCallback(() => {
    const { draft, calculation } = editor.getState();
    if (draft?.line.expression) {
      const outcome = outcomeOf(draft.line);
      AccessibilityInfo.announceForAccessibility(
        outcome.error ? t(`error.${outcome.error}`) : format.amount(outcome.result, calculation),
      );
    }
    return editor.enter();
  }, [editor, format, t]);
}
