export const APP_VIEW_DID = 'did:web:api.bsky.app';
export const CHAT_DID = 'did:web:api.bsky.chat';
export const LABELER_DID = 'did:plc:ar7c4by46qjdydhdevvrndac';
export const VIDEO_SERVICE_DID = 'did:web:video.bsky.app';

export function getPdsDid(pdsUrl: string): `did:web:${string}` {
  return `did:web:${new URL(pdsUrl).hostname}`;
}
