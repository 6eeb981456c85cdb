import { createAppLifecycle } from '../createAppLifecycle';
import { mockAppState } from './mockAppState';

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
])('in the state %s, isForeground is %s', (status, isForeground) => {
  mockAppState(status);

  expect(createAppLifecycle().isForeground()).toBe(isForeground);
});

it('reports only changes between foreground and background', () => {
  const setAppState = mockAppState('active');
  const listener = jest.fn();
  createAppLifecycle().watchForeground(listener);

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(setAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
