import type { DidString } from '@atproto/lex';
import { DataTypes, Model } from 'sequelize';
import type { InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

import type { Actor } from '../actor/actor.validation.js';

export class SessionModel extends Model<
  InferAttributes<SessionModel>,
  InferCreationAttributes<SessionModel>
> {
  declare id: string;
  declare accountDid: DidString;
  /** The last known profile, served when the AppView is unavailable. */
  declare actor: Actor;
  /** Where the user signed in: the PDS, or an entryway in front of it. */
  declare serviceUrl: string;
  declare pdsUrl: string;
  declare hasChatAccess: boolean;
  declare encryptedNetworkTokens: Buffer;
  /** The generation of the newest refresh token issued. */
  declare refreshGeneration: number;
  declare refreshedAt: Date;
}

export function initSessionModel(database: Sequelize): void {
  SessionModel.init(
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      accountDid: { type: DataTypes.TEXT, allowNull: false },
      actor: { type: DataTypes.JSON, allowNull: false },
      serviceUrl: { type: DataTypes.TEXT, allowNull: false },
      pdsUrl: { type: DataTypes.TEXT, allowNull: false },
      hasChatAccess: { type: DataTypes.BOOLEAN, allowNull: false },
      encryptedNetworkTokens: { type: DataTypes.BLOB, allowNull: false },
      refreshGeneration: { type: DataTypes.INTEGER, allowNull: false },
      refreshedAt: { type: DataTypes.DATE, allowNull: false },
    },
    { sequelize: database, tableName: 'sessions', timestamps: false },
  );
}
