import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';

interface AlertHistory {
  hasLoadFailed: boolean;
  loadHistory: () => void;
}

/** Adds the vehicle's older events to the alert store on mount. */
export function useAlertHistory(vehicleId: string): AlertHistory {
  const { alerts, crashReporter } = useServices();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  const loadHistory = useCallback(() => {
    alerts.loadAlertHistory(vehicleId).then(
      () => setHasLoadFailed(false),
      (error) => {
        crashReporter.reportError(error, 'alerts.loadHistory');
        setHasLoadFailed(true);
      },
    );
  }, [alerts, crashReporter, vehicleId]);
  useEffect(loadHistory, [loadHistory]);

  return { hasLoadFailed, loadHistory };
}
