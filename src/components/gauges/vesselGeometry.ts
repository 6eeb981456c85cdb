export const VESSEL_WIDTH = 150;
export const VESSEL_HEIGHT = 188;

/** The drawing of something that fills from the bottom, in a `VESSEL_WIDTH` × `VESSEL_HEIGHT` box. */
export interface VesselShape {
  bodyPath: string;
  /** Caps, valves and terminals, drawn behind the body. */
  fittingsPath: string;
  /** The area inside the body that can fill. */
  contentPath: string;
  /** A symbol drawn over the content. */
  symbolPath?: string;
  /** The content's surface at the two ends of the scale. */
  emptyY: number;
  fullY: number;
  /** The tip of the limit marks, which extend to the right. */
  markX: number;
  /** 0 draws a flat surface. */
  waveHeight: number;
}

export function calculateSurfaceY({ emptyY, fullY }: VesselShape, fraction: number): number {
  'worklet';
  return emptyY + fraction * (fullY - emptyY);
}

/** Returns the area below the surface at `fraction`. A `phase` of -1 mirrors the wave. */
export function createFillPath(shape: VesselShape, fraction: number, phase: 1 | -1): string {
  'worklet';
  // The wave flattens towards both ends, so that 0 looks empty and 1 looks full.
  const waveHeight = phase * shape.waveHeight * Math.min(1, 8 * fraction, 8 * (1 - fraction));
  const crestWidth = shape.markX / 2;
  const wave = `q${crestWidth / 2} ${(-2 * waveHeight).toFixed(2)} ${crestWidth} 0t${crestWidth} 0`;
  return `M0 ${calculateSurfaceY(shape, fraction).toFixed(2)}${wave}H${VESSEL_WIDTH}V${VESSEL_HEIGHT}H0z`;
}
