import type { PairingRejection } from '../domain/hubProtocol';
import { createVehicle, type Vehicle } from '../domain/vehicle';
import type { HubLink } from '../platform/HubTransport';
import type { MonitoringService } from './monitoring/monitoringService';
import { getPairingCodeKey } from './pairingCodeKey';
import { removePairingCode } from './removePairingCode';
import type { ServiceContext } from './serviceContext';

type NewVehicle = Pick<Vehicle, 'hubId' | 'nickname' | 'type'>;

/** `linkLost` covers every transport error and a cancelled attempt. It uses up no attempt. */
export type PairingOutcome =
  | { result: 'paired'; vehicleId: string }
  | { result: 'incompatible' | 'linkLost' | 'saveFailed' }
  | PairingRejection;

export interface PairingService {
  pairVehicle(
    newVehicle: NewVehicle,
    pairingCode: string,
    signal: AbortSignal,
  ): Promise<PairingOutcome>;
  /** Replaces a stored code that is missing or that the hub refuses. */
  renewPairingCode(
    vehicle: Vehicle,
    pairingCode: string,
    signal: AbortSignal,
  ): Promise<PairingOutcome>;
}

interface LinkConsumer {
  /** False once the user has signed out or the vehicle has been removed. */
  canAdoptLink(): boolean;
  adoptLink(link: HubLink): Promise<void>;
}

export function createPairingService(
  context: ServiceContext,
  monitoring: MonitoringService,
): PairingService {
  const { stores, repositories, hubTransport, secureStorage, crashReporter, generateId } = context;

  const getUserId = (): string | undefined => stores.session.getState().session?.user.id;

  /** Stores an accepted code, then passes the link on to `consumer`. */
  async function authenticateHub(
    vehicle: Vehicle,
    pairingCode: string,
    signal: AbortSignal,
    consumer: LinkConsumer,
  ): Promise<PairingOutcome> {
    const outcome = await hubTransport
      .connect(vehicle.hubId, { pairingCode, mode: 'timed', signal })
      .catch(() => ({ result: 'linkLost' as const }));
    if (outcome.result !== 'accepted') return outcome;
    if (signal.aborted || !consumer.canAdoptLink()) {
      outcome.link.close();
      return { result: 'linkLost' };
    }

    try {
      await secureStorage.setItem(getPairingCodeKey(vehicle.id), pairingCode);
      await consumer.adoptLink(outcome.link);
      return { result: 'paired', vehicleId: vehicle.id };
    } catch (error) {
      outcome.link.close();
      crashReporter.reportError(error, 'pairing.save');
      return { result: 'saveFailed' };
    }
  }

  return {
    async pairVehicle({ hubId, nickname, type }, pairingCode, signal) {
      const userId = getUserId();
      if (userId === undefined) throw new Error('pairVehicle requires a signed-in user');

      const vehicle = createVehicle({
        id: generateId(),
        userId,
        hubId,
        nickname,
        type,
        pairedAt: Date.now(),
      });
      const isSignedIn = (): boolean => getUserId() === userId;
      const outcome = await authenticateHub(vehicle, pairingCode, signal, {
        canAdoptLink: isSignedIn,
        async adoptLink(link) {
          await repositories.vehicles.insertVehicle(vehicle);
          if (isSignedIn()) monitoring.addVehicle(vehicle, link);
          else link.close();
        },
      });
      // No vehicle refers to this code, so nothing else would ever delete it.
      if (outcome.result === 'saveFailed') removePairingCode(context, vehicle.id);
      return outcome;
    },

    renewPairingCode: (vehicle, pairingCode, signal) =>
      authenticateHub(vehicle, pairingCode, signal, {
        canAdoptLink: () => monitoring.findMonitor(vehicle.id) !== undefined,
        async adoptLink(link) {
          const monitor = monitoring.findMonitor(vehicle.id);
          if (monitor) monitor.connection.adoptLink(link);
          else link.close();
        },
      }),
  };
}
