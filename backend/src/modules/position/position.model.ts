import { DataTypes, Model } from 'sequelize';
import type { InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

import type { Position } from './position.validation.js';

export class PositionModel extends Model<
  InferAttributes<PositionModel>,
  InferCreationAttributes<PositionModel>
> {
  declare accountDid: string;
  declare feedKey: string;
  declare postUri: Position['postUri'];
  declare reposterDid: NonNullable<Position['reposterDid']> | null;
  declare sortedAt: Date;
  declare offsetPx: number;
  declare updatedAt: Date;
  declare deviceId: string;
  declare deviceType: Position['deviceType'];
}

export function initPositionModel(database: Sequelize): void {
  PositionModel.init(
    {
      accountDid: { type: DataTypes.TEXT, primaryKey: true },
      feedKey: { type: DataTypes.TEXT, primaryKey: true },
      postUri: { type: DataTypes.TEXT, allowNull: false },
      reposterDid: DataTypes.TEXT,
      sortedAt: { type: DataTypes.DATE, allowNull: false },
      offsetPx: { type: DataTypes.INTEGER, allowNull: false },
      updatedAt: { type: DataTypes.DATE, allowNull: false },
      deviceId: { type: DataTypes.TEXT, allowNull: false },
      deviceType: { type: DataTypes.TEXT, allowNull: false },
    },
    { sequelize: database, tableName: 'positions', timestamps: false },
  );
}
