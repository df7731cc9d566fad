import type { Environment, NetworkSettings } from '../src/config/config.js';

/** Returns the variables that point the backend at the network that `settings` describes. */
export function buildNetworkEnvironment(
  settings: Record<keyof NetworkSettings, string>,
): Environment {
  return {
    PLC_URL: settings.plcUrl,
    DEFAULT_SERVICE_URL: settings.defaultServiceUrl,
    PUBLIC_APP_VIEW_URL: settings.publicAppViewUrl,
    APP_VIEW_DID: settings.appViewDid,
    LABELER_DID: settings.labelerDid,
    CHAT_DID: settings.chatDid,
    VIDEO_SERVICE_URL: settings.videoServiceUrl,
    VIDEO_SERVICE_DID: settings.videoServiceDid,
  };
}
