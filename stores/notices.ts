import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NoticeKey } from '@/services/translation';

export type Message =
  NoticeKey | Readonly<{ key: NoticeKey; values: Readonly<Record<string, string | number>> }>;
export type Notice = Readonly<{ messages: readonly Message[]; undo?: () => void }>;

export interface NoticeStore extends StoreApi<{ latest: Notice | null }> {
  tell(messages: Message | Message[], undo?: () => void): void;
}

export function createNoticeStore(): NoticeStore {
  const store = createStore<{ latest: Notice | null }>(() => ({ latest: null }));
  return {
    ...store,
    tell: (messages, undo) => store.setState({ latest: { messages: [messages].flat(), undo } }),
  };
}
