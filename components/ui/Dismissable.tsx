import { useBackHandler } from '@gluestack-ui/utils/aria';

/** While mounted, takes Android's Back and a keyboard's Esc. */
export function Dismissable({ onDismiss }: { onDismiss(): void }): null {
  useBackHandler({ enabled: true, callback: onDismiss });
  return null;
}
