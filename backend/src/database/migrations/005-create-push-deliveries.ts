import { DataTypes } from 'sequelize';
import type { QueryInterface } from 'sequelize';

export async function up(queryInterface: QueryInterface): Promise<void> {
  await queryInterface.createTable('push_deliveries', {
    id: { type: DataTypes.TEXT, primaryKey: true },
    accountDid: { type: DataTypes.TEXT, allowNull: false },
    deliveredAt: { type: DataTypes.DATE, allowNull: false },
  });
  await queryInterface.addIndex('push_deliveries', ['deliveredAt']);
}
