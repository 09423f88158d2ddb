import { createContext, useContext } from 'react';

export const OverlayContext = createContext(null);

// Set by whatever lies under the status bar in place of the screen: 'light' or 'dark'.
export const StatusBarStyleContext = createContext(null);

// The most that the kit's buttons and chips may enlarge their text, inside a bar.
export const TextLimitContext = createContext(undefined);

export const InSheetContext = createContext(false);

export const InSectionContext = createContext(false);

// Rows pad themselves inside a Section's card. Anywhere else they line up with the text around them.
export const useRowPadding = () => (useContext(InSectionContext) ? 'px-4' : '');
