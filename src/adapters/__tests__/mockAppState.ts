import { AppState } from 'react-native';

/** Gives React Native's AppState mock a state, and returns the function that changes it. */
export function mockAppState(initialStatus) {
  const listeners = new Set();
  AppState.currentState = initialStatus;
  AppState.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return function setAppState(status) {
    AppState.currentState = status;
    listeners.forEach((listener) => listener(status));
  };
}
