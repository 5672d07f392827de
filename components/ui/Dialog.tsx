import { createModal } from '@gluestack-ui/core/modal/creator';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

const Modal = createModal({
  Root: View,
  Backdrop: Pressable,
  Content: View,
  Body: ScrollView,
  CloseButton: Pressable,
  Header: View,
  Footer: View,
});

interface DialogProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ label, onClose, children }: DialogProps): ReactNode {
  return (
    <Modal isOpen onClose={onClose} className="h-full w-full items-center justify-center px-4 py-12">
      <Modal.Backdrop aria-hidden tabIndex={-1} className="absolute inset-0 bg-scrim" />
      <Modal.Content
        aria-label={label}
        className="max-h-full w-full max-w-[380px] rounded-2xl border border-outline bg-card web:outline-none"
      >
        <ScrollView contentContainerClassName="gap-2 p-5">{children}</ScrollView>
      </Modal.Content>
    </Modal>
  );
}
