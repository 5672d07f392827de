import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { BottomInset } from '@/components/layout/BottomInset';
import { Screen } from '@/components/layout/Screen';
import { CalculationRow, type CalculationAction } from '@/components/library/CalculationRow';
import { LibraryBar } from '@/components/library/LibraryBar';
import { LibrarySearch } from '@/components/library/LibrarySearch';
import { LibrarySortSheet } from '@/components/library/LibrarySortSheet';
import { CalculationMenu } from '@/components/shared/CalculationMenu';
import { DeleteConfirmation } from '@/components/shared/DeleteConfirmation';
import { Signpost } from '@/components/shared/Signpost';
import { Button } from '@/components/ui/Button';
import { isLocked } from '@/core/locks';
import type { Calculation } from '@/core/model';
import { useLibrary } from '@/hooks/useLibrary';
import { useIsPro, useSetting, useStores } from '@/hooks/useStores';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '../routes';

type Overlay = { kind: 'sort' } | { kind: 'menu' | 'delete'; calculation: Calculation };

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactNode {
  const { t } = useTranslation();
  const { library } = useStores();
  const today = useToday();
  const [typed, setTyped] = useState('');
  const query = isLocked({ kind: 'search' }, useIsPro()) ? null : typed;
  const { matches, isEmpty } = useLibrary(query ?? '');
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const close = (): void => setOverlay(null);

  const list = useRef<FlatList>(null);
  const order = useSetting('librarySort');
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [order, query]);

  const act = useCallback(
    (action: CalculationAction, calculation: Calculation) => {
      if (action === 'open') navigation.navigate('Editor', { id: calculation.id });
      else if (action === 'duplicate') library.duplicate(calculation);
      else setOverlay({ kind: action, calculation });
    },
    [library, navigation],
  );

  function create(): void {
    // The second tap of a double tap arrives while the Editor is opening.
    if (!navigation.isFocused()) return;
    setTyped('');
    navigation.navigate('Editor', { id: library.create().id, isNew: true });
  }

  function sheet(): ReactElement | null {
    if (overlay?.kind === 'sort') return <LibrarySortSheet onClose={close} />;
    if (overlay?.kind !== 'menu') return null;
    const { calculation } = overlay;
    return (
      <CalculationMenu
        name={calculation.name}
        onDuplicate={() => act('duplicate', calculation)}
        onDelete={() => act('delete', calculation)}
        onClose={close}
      />
    );
  }

  const nothing = isEmpty ? (
    <Signpost testID="library-empty" title={t('library.empty')} hint={t('library.emptyHint')}>
      <Button icon="add" label={t('library.newCalculation')} onPress={create} />
    </Signpost>
  ) : (
    <Signpost
      testID="nothing-found"
      icon="search-off"
      title={t('common.nothingFound')}
      hint={t('library.noMatch', { query: typed.trim() })}
    >
      <Button look="plain" label={t('common.clearSearch')} onPress={() => setTyped('')} />
    </Signpost>
  );

  return (
    <Screen sheet={sheet()}>
      <LibraryBar
        search={!isEmpty && <LibrarySearch query={query} onChange={setTyped} />}
        onSort={() => setOverlay({ kind: 'sort' })}
        onSettings={() => navigation.navigate('Settings')}
        onCreate={create}
      />
      <FlatList
        ref={list}
        data={matches}
        // By place, so that a sort or a search refills the rows. Mounting swipeable rows anew is slow.
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item, index }) => (
          <CalculationRow index={index} calculation={item} today={today} onAction={act} />
        )}
        ListEmptyComponent={nothing}
        ListFooterComponent={BottomInset}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow pb-16 pt-3"
      />
      {overlay?.kind === 'delete' && (
        <DeleteConfirmation
          name={overlay.calculation.name}
          onCancel={close}
          onConfirm={() => {
            close();
            library.remove(overlay.calculation.id);
          }}
        />
      )}
    </Screen>
  );
}
