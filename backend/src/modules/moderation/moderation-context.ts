import type { DidString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';
import { DEFAULT_LABEL_SETTINGS, interpretLabelValueDefinitions } from '@bsky/sdk/moderation';
import type { LabelPreference, ModerationOpts } from '@bsky/sdk/moderation';

import { readCachedPreferences, selectPreferences } from '../../network/preferences.js';
import type { Preferences } from '../../network/preferences.js';
import type { AccountContext } from '../../shared/context.js';
import { fetchLabelers } from './fetch-labelers.js';
import type { LabelerView } from './fetch-labelers.js';
import { buildMutedWordRules } from './muted-word-matcher.js';
import type { MutedWordRule } from './muted-word-matcher.js';

const { adultContentPref, contentLabelPref, hiddenPostsPref, labelersPref, mutedWordsPref } =
  app.bsky.actor.defs;

/** The network's limit. */
const MAX_SUBSCRIBED_LABELER_COUNT = 20;

/** Everything about one account that moderation decisions depend on. */
export interface ModerationContext {
  viewerDid: DidString;
  /** Input of the SDK's label rules. Muted words and hidden posts are decided outside the SDK. */
  labelOptions: ModerationOpts;
  mutedWordRules: MutedWordRule[];
  hiddenPostUris: Set<string>;
}

interface ModerationSources {
  viewerDid: DidString;
  preferences: Preferences;
  labelerDids: DidString[];
  labelerViews: LabelerView[];
}

/** An entry is reachable only while its key is the account's cached preferences. */
const contextsByPreferences = new WeakMap<Preferences, ModerationContext>();

function mapVisibility(visibility: string): LabelPreference {
  return visibility === 'hide' || visibility === 'warn' ? visibility : 'ignore';
}

/** Returns the preferences for the labels of `labelerDid`, or the global ones if it is omitted. */
function mapLabelPreferences(
  preferences: Preferences,
  labelerDid?: string,
): Record<string, LabelPreference> {
  return Object.fromEntries(
    selectPreferences(contentLabelPref, preferences)
      .filter((entry) => entry.labelerDid === labelerDid)
      .map((entry) => [entry.label, mapVisibility(entry.visibility)]),
  );
}

function buildLabelOptions(sources: ModerationSources): ModerationOpts {
  const { viewerDid, preferences, labelerDids, labelerViews } = sources;
  return {
    userDid: viewerDid,
    prefs: {
      adultContentEnabled: selectPreferences(adultContentPref, preferences)[0]?.enabled ?? false,
      labels: { ...DEFAULT_LABEL_SETTINGS, ...mapLabelPreferences(preferences) },
      labelers: labelerDids.map((did) => ({ did, labels: mapLabelPreferences(preferences, did) })),
      mutedWords: [],
      hiddenPosts: [],
    },
    labelDefs: Object.fromEntries(
      labelerViews.map((view) => [view.creator.did, interpretLabelValueDefinitions(view)]),
    ),
  };
}

export function buildModerationContext(sources: ModerationSources): ModerationContext {
  const mutedWordEntries = selectPreferences(mutedWordsPref, sources.preferences);
  const hiddenPostEntries = selectPreferences(hiddenPostsPref, sources.preferences);
  return {
    viewerDid: sources.viewerDid,
    labelOptions: buildLabelOptions(sources),
    mutedWordRules: buildMutedWordRules(mutedWordEntries.flatMap((entry) => entry.items)),
    hiddenPostUris: new Set(hiddenPostEntries.flatMap((entry) => entry.items)),
  };
}

/**
 * Also subscribes `account.client` to the account's labelers. Await it before requesting the views
 * to moderate, or they lack those labelers' labels.
 */
export async function loadModerationContext(account: AccountContext): Promise<ModerationContext> {
  const preferences = await readCachedPreferences(account);
  const subscribedDids = selectPreferences(labelersPref, preferences)
    .flatMap((entry) => entry.labelers)
    .slice(0, MAX_SUBSCRIBED_LABELER_COUNT)
    .map((labeler) => labeler.did);
  account.client.setLabelers(subscribedDids);

  const cachedContext = contextsByPreferences.get(preferences);
  if (cachedContext) return cachedContext;

  const labelerDids = [...new Set([account.app.config.network.labelerDid, ...subscribedDids])];
  const context = buildModerationContext({
    viewerDid: account.did,
    preferences,
    labelerDids,
    labelerViews: await fetchLabelers(account.app, labelerDids),
  });
  contextsByPreferences.set(preferences, context);
  return context;
}
