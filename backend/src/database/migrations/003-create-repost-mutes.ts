import { DataTypes } from 'sequelize';
import type { QueryInterface } from 'sequelize';

export async function up(queryInterface: QueryInterface): Promise<void> {
  await queryInterface.createTable('repost_mutes', {
    accountDid: { type: DataTypes.TEXT, primaryKey: true },
    targetDid: { type: DataTypes.TEXT, primaryKey: true },
    createdAt: { type: DataTypes.DATE, allowNull: false },
  });
}
