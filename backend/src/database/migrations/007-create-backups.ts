import { DataTypes } from 'sequelize';
import type { QueryInterface } from 'sequelize';

export async function up(queryInterface: QueryInterface): Promise<void> {
  await queryInterface.createTable('backups', {
    id: { type: DataTypes.TEXT, primaryKey: true },
    accountDid: { type: DataTypes.TEXT, allowNull: false, unique: true },
    status: { type: DataTypes.TEXT, allowNull: false },
    mediaCount: { type: DataTypes.INTEGER, allowNull: false },
    processedMediaCount: { type: DataTypes.INTEGER, allowNull: false },
    missingMediaCount: { type: DataTypes.INTEGER, allowNull: false },
    missingParts: { type: DataTypes.JSON, allowNull: false },
    sizeBytes: { type: DataTypes.INTEGER, allowNull: false },
    createdAt: { type: DataTypes.DATE, allowNull: false },
  });
}
