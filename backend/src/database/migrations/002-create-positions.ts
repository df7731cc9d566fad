import { DataTypes } from 'sequelize';
import type { QueryInterface } from 'sequelize';

export async function up(queryInterface: QueryInterface): Promise<void> {
  await queryInterface.createTable('positions', {
    accountDid: { type: DataTypes.TEXT, primaryKey: true },
    feedKey: { type: DataTypes.TEXT, primaryKey: true },
    postUri: { type: DataTypes.TEXT, allowNull: false },
    reposterDid: DataTypes.TEXT,
    sortedAt: { type: DataTypes.DATE, allowNull: false },
    offsetPx: { type: DataTypes.INTEGER, allowNull: false },
    updatedAt: { type: DataTypes.DATE, allowNull: false },
    deviceId: { type: DataTypes.TEXT, allowNull: false },
    deviceType: { type: DataTypes.TEXT, allowNull: false },
  });
}
