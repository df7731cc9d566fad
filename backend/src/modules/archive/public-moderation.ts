import type { AccountContext } from '../../shared/context.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import type { ModerationContext } from '../moderation/moderation-context.js';

/**
 * Moderates as for a signed-out visitor. Only the label definitions come from `account`: its
 * preferences are private and must not shape a public page.
 */
export async function loadPublicModeration(account: AccountContext): Promise<ModerationContext> {
  const { labelOptions } = await loadModerationContext(account);
  return {
    viewerDid: account.did,
    mutedWordRules: [],
    hiddenPostUris: new Set(),
    labelOptions: {
      // Without a user, the SDK hides the authors who are labelled !no-unauthenticated.
      userDid: undefined,
      labelDefs: labelOptions.labelDefs,
      prefs: {
        // These settings keep the text of a post whose media is labelled. That media is never copied.
        adultContentEnabled: true,
        labels: { porn: 'warn', sexual: 'warn', nudity: 'warn', 'graphic-media': 'warn' },
        labelers: [{ did: account.app.config.network.labelerDid, labels: {} }],
        mutedWords: [],
        hiddenPosts: [],
      },
    },
  };
}
