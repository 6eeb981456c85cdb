import type { VesselShape } from '../../components/gauges/vesselGeometry';
import type { FillLevelKind } from './FillLevelKind';

const FRESH_TANK_SHAPE: VesselShape = {
  // The ribbed cap, its neck, and the handle.
  fittingsPath:
    'M20 9h22a3 3 0 0 1 3 3v11H17V12a3 3 0 0 1 3-3zM24 14v4M31 14v4M38 14v4M22 23h18v9H22zM55 32V18A14 14 0 0 1 69 4h15a14 14 0 0 1 14 14v14h-8V18a6 6 0 0 0-6-6H69a6 6 0 0 0-6 6v14z',
  bodyPath:
    'M22 30h72a16 16 0 0 1 16 16v124a16 16 0 0 1-16 16H22a16 16 0 0 1-16-16V46a16 16 0 0 1 16-16z',
  contentPath: 'M22 37h72a9 9 0 0 1 9 9v124a9 9 0 0 1-9 9H22a9 9 0 0 1-9-9V46a9 9 0 0 1 9-9z',
  symbolPath: 'M58 88c8 10 14 17 14 24a14 14 0 0 1-28 0c0-7 6-14 14-24z',
  emptyY: 179,
  fullY: 37,
  markX: 114,
  waveHeight: 4,
};

const WASTE_TANK_SHAPE: VesselShape = {
  // The inlet on top, and below it the drain with its valve.
  fittingsPath:
    'M25 3h28v6H25zM30 9h18v10H30zM49 160h18v20H49zM44 180h28v6H44zM67 169h10v4H67zM77 165h5v12h-5z',
  bodyPath:
    'M24 18h68a18 18 0 0 1 18 18v98a26 26 0 0 1-26 26H32a26 26 0 0 1-26-26V36a18 18 0 0 1 18-18z',
  contentPath:
    'M24 25h68a11 11 0 0 1 11 11v98a19 19 0 0 1-19 19H32a19 19 0 0 1-19-19V36a11 11 0 0 1 11-11z',
  symbolPath: 'M58 66c8 10 14 17 14 24a14 14 0 0 1-28 0c0-7 6-14 14-24zM44 91h28',
  emptyY: 153,
  fullY: 25,
  markX: 114,
  waveHeight: 4,
};

const GAS_BOTTLE_SHAPE: VesselShape = {
  // The collar with its opening, the valve inside it, and the foot ring.
  fittingsPath:
    'M32 42L28 11a7 7 0 0 1 7-8h46a7 7 0 0 1 7 8l-4 31zM40 42L37 11h42l-3 31zM49 19h18v6H49zM54 25h8v17h-8zM28 168h60v14a4 4 0 0 1-4 4H32a4 4 0 0 1-4-4z',
  bodyPath:
    'M48 35h20a40 40 0 0 1 40 40v74a26 26 0 0 1-26 26H34a26 26 0 0 1-26-26V75a40 40 0 0 1 40-40z',
  contentPath:
    'M48 42h20a33 33 0 0 1 33 33v74a19 19 0 0 1-19 19H34a19 19 0 0 1-19-19V75a33 33 0 0 1 33-33z',
  symbolPath: 'M60 83c-1 10 12 15 12 26a14 14 0 0 1-28 0c0-5 2-9 5-12 0 4 2 6 4 7-2-8 1-17 7-21z',
  emptyY: 168,
  fullY: 42,
  markX: 112,
  waveHeight: 2,
};

export const FILL_LEVEL_SHAPES: Record<FillLevelKind, VesselShape> = {
  freshTank: FRESH_TANK_SHAPE,
  wasteTank: WASTE_TANK_SHAPE,
  gasLevel: GAS_BOTTLE_SHAPE,
};
