export type Severity = 'warning' | 'critical';

/** `advisory` informs the owner and never raises an alert. */
export type SensorStatus = 'normal' | 'advisory' | Severity;

const STATUS_RANKS: Record<SensorStatus, number> = {
  normal: 0,
  advisory: 1,
  warning: 2,
  critical: 3,
};

/** Compares two statuses or severities. `undefined` ranks as `normal`. */
export function isMoreSevere(
  status: SensorStatus = 'normal',
  otherStatus: SensorStatus = 'normal',
): boolean {
  return STATUS_RANKS[status] > STATUS_RANKS[otherStatus];
}

export function getWorstStatus(statuses: SensorStatus[]): SensorStatus {
  return statuses.reduce(
    (worst, status) => (isMoreSevere(status, worst) ? status : worst),
    'normal',
  );
}
