import { createContext } from 'react';

/** Null outside a sheet. */
export const SheetContext = createContext<{ requestClose: () => void } | null>(
  null,
);
