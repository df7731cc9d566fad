import { DataTypes } from 'sequelize';
import type { QueryInterface } from 'sequelize';

export async function up(queryInterface: QueryInterface): Promise<void> {
  await queryInterface.createTable('sessions', {
    id: { type: DataTypes.TEXT, primaryKey: true },
    accountDid: { type: DataTypes.TEXT, allowNull: false },
    actor: { type: DataTypes.JSON, allowNull: false },
    serviceUrl: { type: DataTypes.TEXT, allowNull: false },
    pdsUrl: { type: DataTypes.TEXT, allowNull: false },
    hasChatAccess: { type: DataTypes.BOOLEAN, allowNull: false },
    encryptedNetworkTokens: { type: DataTypes.BLOB, allowNull: false },
    refreshGeneration: { type: DataTypes.INTEGER, allowNull: false },
    refreshedAt: { type: DataTypes.DATE, allowNull: false },
  });
  await queryInterface.addIndex('sessions', ['accountDid']);
}
