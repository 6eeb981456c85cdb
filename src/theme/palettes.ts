export const darkPalette = {
  background: '#0D1527',
  surface: '#17233D',
  surfaceVariant: '#213052',
  /** The start of the hero card's gradient, and the selected segment of a control. */
  surfaceRaised: '#213052',
  outline: '#2A3B5F',
  onSurface: '#EDF1F7',
  onSurfaceVariant: '#9AA9C0',
  primary: '#FF8A3D',
  onPrimary: '#1A0E03',
  secondary: '#34D5C4',
  normal: '#34D399',
  advisory: '#7DB7FF',
  warning: '#FBBF24',
  warningSurface: '#30240A',
  critical: '#FF6B6B',
  criticalSurface: '#38121B',
  alarm: '#C81E1E',
  onAlarm: '#FFFFFF',
  switchThumb: '#FFFFFF',
  backdrop: '#03060DB8',
};

export type Palette = typeof darkPalette;
export type ColorName = keyof Palette;

export const lightPalette: Palette = {
  background: '#F3F5F9',
  surface: '#FFFFFF',
  surfaceVariant: '#E9EDF4',
  surfaceRaised: '#FFFFFF',
  outline: '#D9DFEA',
  onSurface: '#111827',
  onSurfaceVariant: '#566176',
  primary: '#B9470C',
  onPrimary: '#FFFFFF',
  secondary: '#0A776C',
  normal: '#0F7448',
  advisory: '#1D5FC4',
  warning: '#8A5300',
  warningSurface: '#FFF3D1',
  critical: '#B31616',
  criticalSurface: '#FFECEC',
  alarm: '#C81E1E',
  onAlarm: '#FFFFFF',
  switchThumb: '#FFFFFF',
  backdrop: '#0D152773',
};

/** Returns `color`, given as #RRGGBB, at 12 % opacity. */
export function createTint(color: string): string {
  return `${color}1F`;
}
