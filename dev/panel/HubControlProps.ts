import type { HubSimulator } from '../simulator/hubSimulator';
import type { SimulatedHub } from '../simulator/simulatedHub';

export interface HubControlProps {
  simulator: HubSimulator;
  /** The hub that is selected in the panel. */
  hub: SimulatedHub;
}
