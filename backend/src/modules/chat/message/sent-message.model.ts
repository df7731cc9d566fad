import { DataTypes, Model } from 'sequelize';
import type { InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

/** An attempt to send a message, kept so that a retry sends no second copy. It holds no text. */
export class SentMessageModel extends Model<
  InferAttributes<SentMessageModel>,
  InferCreationAttributes<SentMessageModel>
> {
  declare accountDid: string;
  declare clientId: string;
  /** Null until the network is known to have stored the message. */
  declare messageId: string | null;
  declare attemptedAt: Date;
}

export function initSentMessageModel(database: Sequelize): void {
  SentMessageModel.init(
    {
      accountDid: { type: DataTypes.TEXT, primaryKey: true },
      clientId: { type: DataTypes.TEXT, primaryKey: true },
      messageId: DataTypes.TEXT,
      attemptedAt: { type: DataTypes.DATE, allowNull: false },
    },
    { sequelize: database, tableName: 'sent_messages', timestamps: false },
  );
}
