import { string } from 'yup';

import { createPersistedStore } from './createPersistedStore';
import { createListParser } from './storedFields';

export const useNoticeStore = createPersistedStore<{ dismissedNotices: string[] }>({
  name: 'notices',
  version: 1,
  fields: { dismissedNotices: createListParser(string().required()) },
});

/** Replaces the earlier dismissals, so the list is bounded by the notices in force. */
export function dismissNotices(notices: string[]): void {
  useNoticeStore.setState({ dismissedNotices: notices });
}
