import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

import type { Backup, BackupPart } from './backup.validation.js';

export class BackupModel extends Model<
  InferAttributes<BackupModel>,
  InferCreationAttributes<BackupModel>
> {
  declare id: string;
  declare accountDid: string;
  declare status: Backup['status'];
  declare mediaCount: CreationOptional<number>;
  declare processedMediaCount: CreationOptional<number>;
  declare missingMediaCount: CreationOptional<number>;
  declare missingParts: CreationOptional<BackupPart[]>;
  declare sizeBytes: CreationOptional<number>;
  declare createdAt: Date;
}

export function initBackupModel(database: Sequelize): void {
  BackupModel.init(
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      accountDid: { type: DataTypes.TEXT, allowNull: false, unique: true },
      status: { type: DataTypes.TEXT, allowNull: false },
      mediaCount: { type: DataTypes.INTEGER, allowNull: false, defaultValue: 0 },
      processedMediaCount: { type: DataTypes.INTEGER, allowNull: false, defaultValue: 0 },
      missingMediaCount: { type: DataTypes.INTEGER, allowNull: false, defaultValue: 0 },
      missingParts: { type: DataTypes.JSON, allowNull: false, defaultValue: [] },
      sizeBytes: { type: DataTypes.INTEGER, allowNull: false, defaultValue: 0 },
      createdAt: { type: DataTypes.DATE, allowNull: false },
    },
    { sequelize: database, tableName: 'backups', timestamps: false },
  );
}
