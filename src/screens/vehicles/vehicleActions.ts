/** What the swipe, the menu and a screen reader each offer for a vehicle. */
export const VEHICLE_ACTIONS = [
  { name: 'rename', icon: 'pencil-outline', isDestructive: false },
  { name: 'remove', icon: 'trash-can-outline', isDestructive: true },
] as const;

export type VehicleActionName = (typeof VEHICLE_ACTIONS)[number]['name'];
