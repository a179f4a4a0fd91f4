import { createStore } from 'zustand/vanilla';

import type { Session } from '@/domain/session/session';

/** Something that happened to a recording without the user's request. */
export type Notice =
  | { type: 'recovered'; session: Session }
  | { type: 'maxDuration'; session: Session }
  | { type: 'discarded' };

export type Notices = ReturnType<typeof createNotices>;

export function createNotices() {
  const store = createStore<{ notices: Notice[] }>(() => ({ notices: [] }));
  return {
    store,
    addNotice: (notice: Notice) =>
      store.setState(({ notices }) => ({ notices: [...notices, notice] })),
    dismissNotice: (notice: Notice) =>
      store.setState(({ notices }) => ({ notices: notices.filter((item) => item !== notice) })),
  };
}
