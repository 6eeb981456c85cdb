import type { Vehicle } from '../domain/vehicle';
import type { Database } from '../platform/Database';

export type VehicleChanges = Partial<
  Pick<Vehicle, 'nickname' | 'guardMode' | 'dimensions' | 'levelReferences'>
>;

export interface VehicleRepository {
  listVehicles(userId: string): Promise<Vehicle[]>;
  insertVehicle(vehicle: Vehicle): Promise<void>;
  updateVehicle(vehicleId: string, changes: VehicleChanges): Promise<void>;
  /** Deletes the vehicle with its sensors, readings and alerts. */
  deleteVehicle(vehicleId: string): Promise<void>;
}

interface VehicleRow extends Omit<Vehicle, 'guardMode' | 'dimensions' | 'levelReferences'> {
  guardMode: number;
  dimensionsJson: string;
  levelReferencesJson: string;
}

function parseRow({
  guardMode,
  dimensionsJson,
  levelReferencesJson,
  ...columns
}: VehicleRow): Vehicle {
  return {
    ...columns,
    guardMode: guardMode === 1,
    dimensions: JSON.parse(dimensionsJson) as Vehicle['dimensions'],
    levelReferences: JSON.parse(levelReferencesJson) as Vehicle['levelReferences'],
  };
}

export function createVehicleRepository(database: Database): VehicleRepository {
  return {
    async listVehicles(userId) {
      const rows = await database.query<VehicleRow>(
        `SELECT id, user_id AS userId, hub_id AS hubId, nickname, type, paired_at AS pairedAt,
           guard_mode AS guardMode, dimensions_json AS dimensionsJson,
           level_references_json AS levelReferencesJson
         FROM vehicles WHERE user_id = ? ORDER BY paired_at, rowid`,
        [userId],
      );
      return rows.map(parseRow);
    },

    insertVehicle: (vehicle) =>
      database.run(
        `INSERT INTO vehicles (id, user_id, hub_id, nickname, type, paired_at, guard_mode,
           dimensions_json, level_references_json)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          vehicle.id,
          vehicle.userId,
          vehicle.hubId,
          vehicle.nickname,
          vehicle.type,
          vehicle.pairedAt,
          Number(vehicle.guardMode),
          JSON.stringify(vehicle.dimensions),
          JSON.stringify(vehicle.levelReferences),
        ],
      ),

    updateVehicle: (vehicleId, { nickname, guardMode, dimensions, levelReferences }) =>
      database.run(
        `UPDATE vehicles SET
           nickname = COALESCE(?, nickname),
           guard_mode = COALESCE(?, guard_mode),
           dimensions_json = COALESCE(?, dimensions_json),
           level_references_json = COALESCE(?, level_references_json)
         WHERE id = ?`,
        [
          nickname ?? null,
          guardMode === undefined ? null : Number(guardMode),
          dimensions ? JSON.stringify(dimensions) : null,
          levelReferences ? JSON.stringify(levelReferences) : null,
          vehicleId,
        ],
      ),

    deleteVehicle: (vehicleId) => database.run('DELETE FROM vehicles WHERE id = ?', [vehicleId]),
  };
}
