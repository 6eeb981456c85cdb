export const DIAL_WIDTH = 320;
export const DIAL_HEIGHT = 222;

const CENTER = { x: DIAL_WIDTH / 2, y: 146 };
const SWEEP_RADIANS = (4 / 3) * Math.PI;

/** Returns the point at `fraction` of the sweep, which runs clockwise from the lower left. */
export function calculateDialPoint(fraction: number, radius: number): { x: number; y: number } {
  'worklet';
  const radiansFromTop = (fraction - 0.5) * SWEEP_RADIANS;
  return {
    x: CENTER.x + radius * Math.sin(radiansFromTop),
    y: CENTER.y - radius * Math.cos(radiansFromTop),
  };
}

/** Returns the anchor that makes a label at `fraction` extend away from the arc. */
export function getLabelAnchor(fraction: number): 'start' | 'middle' | 'end' {
  if (fraction < 0.4) return 'end';
  return fraction > 0.6 ? 'start' : 'middle';
}

export function calculateSweepLength(radius: number): number {
  return radius * SWEEP_RADIANS;
}

export function createArcPath(startFraction: number, endFraction: number, radius: number): string {
  const start = calculateDialPoint(startFraction, radius);
  const end = calculateDialPoint(endFraction, radius);
  const largeArcFlag = Number((endFraction - startFraction) * SWEEP_RADIANS > Math.PI);
  return `M${start.x} ${start.y}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

export function createTicksPath(intervalCount: number, outerRadius: number): string {
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const outer = calculateDialPoint(index / intervalCount, outerRadius);
    const inner = calculateDialPoint(
      index / intervalCount,
      outerRadius - (index % 5 === 0 ? 8 : 4),
    );
    return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
  }).join('');
}
