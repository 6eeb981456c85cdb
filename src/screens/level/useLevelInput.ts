import { useNavigationState } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';

import type { MeasuredAngles } from '../../domain/level';
import type { LiveSensor } from '../../domain/sensor';
import type { LiveVehicle } from '../../domain/vehicle';
import { useServices } from '../../hooks/useServices';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import { usePhoneTilt, type PhoneTilt } from './usePhoneTilt';

interface HubInput {
  source: 'hub';
  /** `interrupted` after the link dropped or the reading went stale while the tab was open. */
  state: 'live' | 'interrupted';
  rawAngles: MeasuredAngles;
  sensor: LiveSensor;
  switchToPhone: () => void;
}

export type LevelInput = HubInput | ({ source: 'phone' } & PhoneTilt);

const skipSubscription = (): Unsubscribe => () => undefined;

/** Unlike `useSensorsOfKind`, this renders nothing for a frame unless `isSubscribed`. */
function useLevelSensor(vehicleId: string, isSubscribed: boolean): LiveSensor | undefined {
  const store = useServices().stores.sensors;
  return useSyncExternalStore(isSubscribed ? store.subscribe : skipSubscription, () => {
    const sensors = store.getList(vehicleId).filter(({ kind }) => kind === 'level');
    return sensors.find(({ isStale }) => !isStale) ?? sensors.at(-1);
  });
}

/** Chooses between the hub and the phone, and follows the chosen source while `isVisible`. */
export function useLevelInput(vehicle: LiveVehicle, isVisible: boolean): LevelInput {
  const sensor = useLevelSensor(vehicle.id, isVisible);
  const isHubLive = vehicle.connection === 'connected' && sensor?.isStale === false;
  // Unlike focus, this stays true under the dimensions editor.
  const isTabOpen = useNavigationState(({ routes, index }) => routes[index]?.name === 'Level');

  // The phone may be in the tow car, so a hub that drops stays selected until the owner switches.
  const [wasHubSelected, setWasHubSelected] = useState(false);
  const isHubSelected = isTabOpen && (isHubLive || wasHubSelected);
  if (isHubSelected !== wasHubSelected) setWasHubSelected(isHubSelected);

  const selectedSensor = isHubSelected ? sensor : undefined;
  const phoneTilt = usePhoneTilt(isVisible && !selectedSensor);
  if (!selectedSensor) return { source: 'phone', ...phoneTilt };

  return {
    source: 'hub',
    state: isHubLive ? 'live' : 'interrupted',
    rawAngles: { pitch: selectedSensor.value ?? 0, roll: selectedSensor.value2 },
    sensor: selectedSensor,
    switchToPhone: () => setWasHubSelected(false),
  };
}
