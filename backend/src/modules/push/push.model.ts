import { DataTypes, Model } from 'sequelize';
import type { InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

import type { PushCategory, PushRegistration } from './push.validation.js';

/** The database deletes a registration with its session. */
export class PushRegistrationModel extends Model<
  InferAttributes<PushRegistrationModel>,
  InferCreationAttributes<PushRegistrationModel>
> {
  declare sessionId: string;
  declare deviceToken: string;
  declare platform: PushRegistration['platform'];
  /** When each enabled category was turned on, in epoch milliseconds. */
  declare enabledAtByCategory: Partial<Record<PushCategory, number>>;
}

/** Marks one alert as sent to one device. It holds no text. */
export class PushDeliveryModel extends Model<
  InferAttributes<PushDeliveryModel>,
  InferCreationAttributes<PushDeliveryModel>
> {
  declare id: string;
  declare accountDid: string;
  declare deliveredAt: Date;
}

export function initPushModels(database: Sequelize): void {
  PushRegistrationModel.init(
    {
      sessionId: { type: DataTypes.TEXT, primaryKey: true },
      deviceToken: { type: DataTypes.TEXT, allowNull: false },
      platform: { type: DataTypes.TEXT, allowNull: false },
      enabledAtByCategory: { type: DataTypes.JSON, allowNull: false },
    },
    { sequelize: database, tableName: 'push_registrations', timestamps: false },
  );
  PushDeliveryModel.init(
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      accountDid: { type: DataTypes.TEXT, allowNull: false },
      deliveredAt: { type: DataTypes.DATE, allowNull: false },
    },
    { sequelize: database, tableName: 'push_deliveries', timestamps: false },
  );
}
