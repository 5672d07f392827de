import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { EditorBar } from '@/components/editor/EditorBar';
import { EditorMenu } from '@/components/editor/EditorMenu';
import { ExportSheet } from '@/components/editor/ExportSheet';
import { LineList } from '@/components/editor/LineList';
import { LineSortSheet } from '@/components/editor/LineSortSheet';
import { TotalsFooter } from '@/components/editor/TotalsFooter';
import { HardwareKeyboard } from '@/components/keypad/HardwareKeyboard';
import { KeypadDrawer } from '@/components/keypad/KeypadDrawer';
import { Screen } from '@/components/layout/Screen';
import { LineSheet, type LineSection } from '@/components/line/LineSheet';
import { DeleteConfirmation } from '@/components/shared/DeleteConfirmation';
import { MeasurePicker } from '@/components/shared/MeasurePicker';
import { EditorContext } from '@/hooks/useEditor';
import { useKeypadLayout } from '@/hooks/useKeypadLayout';
import { useStores } from '@/hooks/useStores';
import type { ScreenProps } from '../routes';
import { useOpenEditor } from './useOpenEditor';

type Overlay = LineSection | 'line' | 'measure' | 'sort' | 'menu' | 'export' | 'delete';

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>): ReactNode {
  const editor = useOpenEditor(route.params);
  const { library } = useStores();
  const { isBeside } = useKeypadLayout();
  const isFocused = useIsFocused();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const openLineSheet = useCallback(() => setOverlay('line'), []);
  const close = (): void => setOverlay(null);
  // Not subscribed to, or each key would redraw the screen. Opening an overlay reads it afresh.
  const { calculation } = editor.getState();

  function remove(): void {
    close();
    library.remove(calculation.id);
    navigation.goBack();
  }

  function sheet(): ReactElement | null {
    switch (overlay) {
      case 'line':
        return <LineSheet onClose={close} />;
      case 'repeat':
      case 'split':
        return <LineSheet section={overlay} onClose={close} />;
      case 'measure':
        return <MeasurePicker allowsUnit chosen={calculation} onChoose={editor.update} onClose={close} />;
      case 'sort':
        return <LineSortSheet onClose={close} />;
      case 'export':
        return <ExportSheet onClose={close} />;
      case 'menu':
        return (
          <EditorMenu
            onExport={() => setOverlay('export')}
            onDuplicate={() =>
              library.duplicate(calculation, ({ id }) => navigation.replace('Editor', { id }))
            }
            onDelete={() => setOverlay('delete')}
            onClose={close}
          />
        );
      default:
        return null;
    }
  }

  return (
    <EditorContext value={editor}>
      <Screen sheet={sheet()}>
        <KeyboardAvoidingView
          behavior="padding"
          style={{ flex: 1, flexDirection: isBeside ? 'row' : 'column' }}
        >
          <View className="flex-1">
            <EditorBar onOpen={setOverlay} />
            <LineList onOpenSheet={openLineSheet} />
            <TotalsFooter />
          </View>
          <KeypadDrawer onOpenSection={setOverlay} />
        </KeyboardAvoidingView>
        {isFocused && !overlay && <HardwareKeyboard />}
        {overlay === 'delete' && (
          <DeleteConfirmation name={calculation.name} onCancel={close} onConfirm={remove} />
        )}
      </Screen>
    </EditorContext>
  );
}
