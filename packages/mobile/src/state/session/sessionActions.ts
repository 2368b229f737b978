import { createAction } from '@reduxjs/toolkit';

import type { Session } from './credentials';
import type { StoredAccount } from '../storage/accountStorage';

export type SessionEndReason = 'signedOut' | 'deleted' | 'expired' | 'replaced';

/** A session has started or been restored, and its account's stored data has been read. */
export const accountOpened = createAction<StoredAccount & { session: Session }>('session/accountOpened');

/** The root reducer resets all account state on this action. */
export const sessionEnded = createAction<SessionEndReason>('session/ended');
