import type { ReactNode } from 'react';

import { useVehicles } from '../../src/hooks/useStores';
import type { SimulatedHub } from '../simulator/simulatedHub';
import { OptionGrid } from './OptionGrid';

interface HubPickerProps {
  hubs: SimulatedHub[];
  selectedHub: SimulatedHub;
  onSelect: (hub: SimulatedHub) => void;
}

/** Shows each hub with its vehicle's nickname, or with its pairing code until it is paired. */
export function HubPicker({ hubs, selectedHub, onSelect }: HubPickerProps): ReactNode {
  const vehicles = useVehicles();
  const options = hubs.map((hub) => {
    const { id, name, pairingCode } = hub.definition;
    return {
      title: name,
      description: vehicles.find(({ hubId }) => hubId === id)?.nickname ?? `Code ${pairingCode}`,
      isChecked: hub === selectedHub,
      onChange: () => onSelect(hub),
    };
  });

  return <OptionGrid heading="Hub" optionRole="radio" columnCount={3} options={options} />;
}
