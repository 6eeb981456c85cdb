import { createContext, use } from 'react';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** Replaces the current message. Null hides it. */
type ShowSnackbar = (message: SnackbarMessage | null) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires a SnackbarProvider');
  return showSnackbar;
}
