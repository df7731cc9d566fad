import { DataTypes } from 'sequelize';
import type { QueryInterface } from 'sequelize';

export async function up(queryInterface: QueryInterface): Promise<void> {
  await queryInterface.createTable('sent_messages', {
    accountDid: { type: DataTypes.TEXT, primaryKey: true },
    clientId: { type: DataTypes.TEXT, primaryKey: true },
    messageId: DataTypes.TEXT,
    attemptedAt: { type: DataTypes.DATE, allowNull: false },
  });
  await queryInterface.addIndex('sent_messages', ['accountDid', 'messageId']);

  await queryInterface.createTable('chat_cursors', {
    accountDid: { type: DataTypes.TEXT, primaryKey: true },
    rev: { type: DataTypes.TEXT, allowNull: false },
  });
}
