import type { InferAttributes } from 'sequelize';

import type { PositionModel } from './position.model.js';
import type { Position } from './position.validation.js';

export function mapPosition(row: InferAttributes<PositionModel>): Position {
  return {
    postUri: row.postUri,
    reposterDid: row.reposterDid ?? undefined,
    sortedAt: row.sortedAt.toISOString(),
    offsetPx: row.offsetPx,
    updatedAt: row.updatedAt.toISOString(),
    deviceId: row.deviceId,
    deviceType: row.deviceType,
  };
}
