import { DataTypes } from 'sequelize';
import type { QueryInterface } from 'sequelize';

export async function up(queryInterface: QueryInterface): Promise<void> {
  await queryInterface.createTable('archives', {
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
  });
  await queryInterface.addIndex('archives', ['accountDid']);
}
