import { DataTypes } from 'sequelize';
import type { QueryInterface } from 'sequelize';

export async function up(queryInterface: QueryInterface): Promise<void> {
  await queryInterface.createTable('push_registrations', {
    sessionId: {
      type: DataTypes.TEXT,
      primaryKey: true,
      references: { model: 'sessions', key: 'id' },
      onDelete: 'CASCADE',
    },
    deviceToken: { type: DataTypes.TEXT, allowNull: false },
    platform: { type: DataTypes.TEXT, allowNull: false },
    enabledAtByCategory: { type: DataTypes.JSON, allowNull: false },
  });
}
