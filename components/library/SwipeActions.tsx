import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useDirection } from '@/hooks/useLocale';
import { Direction } from '../ui/Direction';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export const ROW_ACTIONS = [
  { name: 'duplicate', icon: 'content-copy', surface: 'bg-accentSoft', tone: 'onAccentSoft' },
  { name: 'delete', icon: 'delete-outline', surface: 'bg-dangerSoft', tone: 'danger' },
] as const;

export type RowAction = (typeof ROW_ACTIONS)[number]['name'];

const UNCLIPPED = { overflow: 'visible' } as const;

interface SwipeActionsProps {
  onAction(action: RowAction): void;
  children: ReactNode;
}

export function SwipeActions({ onAction, children }: SwipeActionsProps): ReactNode {
  const { t } = useTranslation();
  const direction = useDirection();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isOpen, setOpen] = useState(false);
  const close = (): void => swipeable.current?.close();

  function choose(action: RowAction): void {
    close();
    onAction(action);
  }

  const renderActions = (): ReactNode => (
    <Direction value={direction} className="w-[192px] flex-row justify-end gap-2">
      {isOpen &&
        ROW_ACTIONS.map(({ name, icon, surface, tone }) => (
          <Pressable
            key={name}
            testID={`row-${name}`}
            role="button"
            onPress={() => choose(name)}
            className={`w-[88px] items-center justify-center gap-1 rounded-xl active:opacity-70 ${surface}`}
          >
            <Icon name={icon} tone={tone} size={22} />
            <Text variant="badge" tone={tone} align="center" maxFontSizeMultiplier={1.2}>
              {t(`common.${name}`)}
            </Text>
          </Pressable>
        ))}
    </Direction>
  );

  // Swipeable takes its direction from I18nManager, which is always left-to-right here, so the mirroring is by hand.
  return (
    <Direction value="ltr">
      <Swipeable
        ref={swipeable}
        {...(direction === 'rtl'
          ? { renderLeftActions: renderActions }
          : { renderRightActions: renderActions })}
        overshootFriction={8}
        leftThreshold={48}
        rightThreshold={48}
        containerStyle={UNCLIPPED}
        onSwipeableOpenStartDrag={() => setOpen(true)}
        onSwipeableWillOpen={() => setOpen(true)}
        onSwipeableWillClose={() => setOpen(false)}
      >
        <Direction value={direction}>
          {children}
          {isOpen && <Pressable aria-hidden tabIndex={-1} onPress={close} className="absolute inset-0" />}
        </Direction>
      </Swipeable>
    </Direction>
  );
}
