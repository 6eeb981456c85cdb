import { createContext, use, useLayoutEffect, useReducer, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useIsInteractive } from '../hooks/useIsInteractive';

const DialogClosedContext = createContext<(() => void) | undefined>(undefined);

/** Blocks touches briefly after the calling dialog unmounts. */
export function useTouchBlockOnClose(): void {
  const reportClosed = use(DialogClosedContext);
  useLayoutEffect(() => reportClosed, [reportClosed]);
}

function TouchBlocker(): ReactNode {
  return useIsInteractive() ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

/** Hosts dialogs and menus. A double tap that closes a dialog never reaches the control behind it. */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const [closedCount, reportClosed] = useReducer((count: number) => count + 1, 0);
  return (
    <DialogClosedContext value={reportClosed}>
      <Portal.Host>{children}</Portal.Host>
      {closedCount > 0 && <TouchBlocker key={closedCount} />}
    </DialogClosedContext>
  );
}
