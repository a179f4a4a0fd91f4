import { createContext } from 'react';

/** Opens the screen that offers Restore and Start fresh, for a query that found corruption. */
export const ShowRecoveryOptionsContext = createContext<() => void>(() => undefined);
