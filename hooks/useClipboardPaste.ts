import { getStringAsync } from 'expo-clipboard';
import { useEditor } from './useEditor';
import { useStores } from './useStores';

export function useClipboardPaste(): () => void {
  const { paste } = useEditor();
  const { notices } = useStores();
  return () => void getStringAsync().then(paste, () => notices.tell('clipboardFailed'));
}
