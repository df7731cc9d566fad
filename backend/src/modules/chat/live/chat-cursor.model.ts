import { DataTypes, Model } from 'sequelize';
import type { InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

/** How far the poller has read an account's chat log, so that a restart misses no alert. */
export class ChatCursorModel extends Model<
  InferAttributes<ChatCursorModel>,
  InferCreationAttributes<ChatCursorModel>
> {
  declare accountDid: string;
  declare rev: string;
}

export function initChatCursorModel(database: Sequelize): void {
  ChatCursorModel.init(
    {
      accountDid: { type: DataTypes.TEXT, primaryKey: true },
      rev: { type: DataTypes.TEXT, allowNull: false },
    },
    { sequelize: database, tableName: 'chat_cursors', timestamps: false },
  );
}
