import { installFakeApi } from '../../../../dev/fakes/fakeApi';
import { createConnectedVehicle } from '../../../../dev/harness/connectedVehicle';

export const GRANT = {
  code: 'code',
  codeVerifier: 'verifier',
  redirectUri: 'hitchlight://passkey',
};

/** Returns the user "owner", signed in with a connected caravan, and a server that accepts all. */
export async function setUpAccount() {
  const api = installFakeApi();
  const authorize = jest.fn(async () => GRANT);
  const vehicle = await createConnectedVehicle('scripted', {
    apiUrl: 'https://api.example.com/',
    authBrowser: { authorize },
  });
  const { services, dependencies } = vehicle.phone;
  const getSessionState = () => vehicle.phone.services.stores.session.getState();
  const getVehicles = () => services.stores.vehicles.getState().vehicles;
  return { ...vehicle, services, dependencies, api, authorize, getSessionState, getVehicles };
}
