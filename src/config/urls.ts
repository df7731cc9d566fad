export const BLUESKY_WEB_URL = 'https://bsky.app';
export const APP_PASSWORDS_URL = `${BLUESKY_WEB_URL}/settings/app-passwords`;
