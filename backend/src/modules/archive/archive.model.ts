import { DataTypes, Model } from 'sequelize';
import type { InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

import type { ArchiveFormat } from './archive.validation.js';

/** A row exists only for an archive whose files are complete. */
export class ArchiveModel extends Model<
  InferAttributes<ArchiveModel>,
  InferCreationAttributes<ArchiveModel>
> {
  /** A random UUID. Whoever knows it can read the archive. */
  declare id: string;
  declare accountDid: string;
  declare rootUri: string;
  declare format: ArchiveFormat;
  declare authorName: string;
  declare text: string;
  declare postCount: number;
  declare isTruncated: boolean;
  declare missingImageCount: number;
  declare createdAt: Date;
}

export function initArchiveModel(database: Sequelize): void {
  ArchiveModel.init(
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      accountDid: { type: DataTypes.TEXT, allowNull: false },
      rootUri: { type: DataTypes.TEXT, allowNull: false },
      format: { type: DataTypes.TEXT, allowNull: false },
      authorName: { type: DataTypes.TEXT, allowNull: false },
      text: { type: DataTypes.TEXT, allowNull: false },
      postCount: { type: DataTypes.INTEGER, allowNull: false },
      isTruncated: { type: DataTypes.BOOLEAN, allowNull: false },
      missingImageCount: { type: DataTypes.INTEGER, allowNull: false },
      createdAt: { type: DataTypes.DATE, allowNull: false },
    },
    { sequelize: database, tableName: 'archives', timestamps: false },
  );
}
