import type { LevelSource, TiltAngles } from './level';
import type { LastSeen } from './reading';

export type VehicleType = 'motorhome' | 'caravan';
export type ConnectionState = 'disconnected' | 'connecting' | 'connected';

export type VehicleDimensions = {
  trackMeters: number;
  /** A motorhome's wheelbase, or the distance from a caravan's axle to its coupling. */
  wheelbaseMeters: number;
};

export const DEFAULT_DIMENSIONS: VehicleDimensions = { trackMeters: 2, wheelbaseMeters: 4 };

export interface Vehicle {
  id: string;
  userId: string;
  hubId: string;
  nickname: string;
  type: VehicleType;
  pairedAt: number;
  guardMode: boolean;
  dimensions: VehicleDimensions;
  /** The angles that count as level, for each source that has a reference. */
  levelReferences: Partial<Record<LevelSource, TiltAngles>>;
}

export function createVehicle(
  pairing: Omit<Vehicle, 'guardMode' | 'dimensions' | 'levelReferences'>,
): Vehicle {
  return { ...pairing, guardMode: false, dimensions: DEFAULT_DIMENSIONS, levelReferences: {} };
}

/** A vehicle with the state of its hub link, as the screens show it. */
export interface LiveVehicle extends Vehicle {
  /** `connecting` is the first attempt only; a vehicle stays `disconnected` during retries. */
  connection: ConnectionState;
  /** True when the stored pairing code is missing or was refused. Nothing is retried until then. */
  isCodeRequired: boolean;
  lastSeen: LastSeen | null;
}

export const MAX_NICKNAME_LENGTH = 30;

function normalizeNickname(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Counts code points, so that an emoji is not counted as two characters. */
export function countNicknameCharacters(text: string): number {
  return [...normalizeNickname(text)].length;
}

/** Returns `text` without surplus spaces, or null unless it has 1 to 30 characters. */
export function parseNickname(text: string): string | null {
  const characterCount = countNicknameCharacters(text);
  return characterCount >= 1 && characterCount <= MAX_NICKNAME_LENGTH
    ? normalizeNickname(text)
    : null;
}
