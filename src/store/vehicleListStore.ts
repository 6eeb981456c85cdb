import { createStore, type StoreApi } from 'zustand/vanilla';

interface VehicleItem {
  id: string;
  vehicleId: string;
}

/** Holds one list for each vehicle id. */
export interface VehicleListStore<Item> extends StoreApi<Record<string, Item[]>> {
  /** Returns the same array until that vehicle's list changes. */
  getList(vehicleId: string): Item[];
  setList(vehicleId: string, items: Item[]): void;
  removeList(vehicleId: string): void;
  /** Replaces the item with the same id, or inserts `item` as a new one. */
  upsertItem(item: Item): void;
}

export function createVehicleListStore<Item extends VehicleItem>(
  insertPosition: 'start' | 'end',
): VehicleListStore<Item> {
  const store = createStore<Record<string, Item[]>>(() => ({}));
  const emptyList: Item[] = [];

  const getList = (vehicleId: string): Item[] => store.getState()[vehicleId] ?? emptyList;
  const setList = (vehicleId: string, items: Item[]): void =>
    store.setState({ [vehicleId]: items });

  return {
    ...store,
    getList,
    setList,

    removeList(vehicleId) {
      const { [vehicleId]: removedList, ...otherLists } = store.getState();
      store.setState(otherLists, true);
    },

    upsertItem(item) {
      const items = [...getList(item.vehicleId)];
      const index = items.findIndex(({ id }) => id === item.id);
      if (index !== -1) items[index] = item;
      else if (insertPosition === 'start') items.unshift(item);
      else items.push(item);
      setList(item.vehicleId, items);
    },
  };
}
