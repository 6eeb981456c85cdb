import { createContext, use } from 'react';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

type ShowSnackbar = (message: SnackbarMessage) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires a SnackbarProvider');
  return showSnackbar;
}
