import { createContext } from 'react';

/** True inside a `Sheet`, where a text field must use the sheet's own input component. */
export const IsInSheetContext = createContext(false);
