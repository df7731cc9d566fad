import type { DidString } from '@atproto/lex';
import { DataTypes, Model } from 'sequelize';
import type { InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

/** The network applies a repost mute but cannot list it, and a full mute replaces it there. */
export class RepostMuteModel extends Model<
  InferAttributes<RepostMuteModel>,
  InferCreationAttributes<RepostMuteModel>
> {
  declare accountDid: string;
  declare targetDid: DidString;
  declare createdAt: Date;
}

export function initRepostMuteModel(database: Sequelize): void {
  RepostMuteModel.init(
    {
      accountDid: { type: DataTypes.TEXT, primaryKey: true },
      targetDid: { type: DataTypes.TEXT, primaryKey: true },
      createdAt: { type: DataTypes.DATE, allowNull: false },
    },
    { sequelize: database, tableName: 'repost_mutes', timestamps: false },
  );
}
