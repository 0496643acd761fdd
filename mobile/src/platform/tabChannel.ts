import type { TabChannel } from '@family-organizer/sync';

/** A phone runs one copy of the app. */
export const tabChannel: TabChannel | undefined = undefined;
