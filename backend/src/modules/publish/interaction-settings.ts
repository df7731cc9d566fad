import type { AtUriString, DatetimeString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import { readCachedPreferences, selectPreferences } from '../../network/preferences.js';
import type { AccountContext } from '../../shared/context.js';
import { replyRuleSchema } from './publish.validation.js';
import type { InteractionSettings, ReplyRule } from './publish.validation.js';

const { postgate, threadgate } = app.bsky.feed;

const RULE_SCHEMAS = {
  followers: threadgate.followerRule,
  following: threadgate.followingRule,
  mentioned: threadgate.mentionRule,
  lists: threadgate.listRule,
};

type GateRules = app.bsky.actor.defs.PostInteractionSettingsPref;
type ThreadgateRules = NonNullable<GateRules['threadgateAllowRules']>;
type GateRecord = app.bsky.feed.threadgate.Main | app.bsky.feed.postgate.Main;

async function readDefaultGateRules(account: AccountContext): Promise<GateRules> {
  const preferences = await readCachedPreferences(account);
  return selectPreferences(app.bsky.actor.defs.postInteractionSettingsPref, preferences)[0] ?? {};
}

/** Reads the defaults that the user has chosen in any Bluesky app. */
export async function getDefaultInteractionSettings(
  account: AccountContext,
): Promise<InteractionSettings> {
  const { threadgateAllowRules, postgateEmbeddingRules = [] } = await readDefaultGateRules(account);
  const ruleTypes = threadgateAllowRules?.map((rule) => rule.$type);
  return {
    replyRules:
      ruleTypes &&
      replyRuleSchema.options.filter((rule) => ruleTypes.includes(RULE_SCHEMAS[rule].$type)),
    isQuoteDisabled: postgateEmbeddingRules.some((rule) => postgate.disableRule.isTypeOf(rule)),
  };
}

function buildThreadgateRules(
  replyRule: ReplyRule,
  defaultRules: ThreadgateRules = [],
): ThreadgateRules {
  if (replyRule === 'lists')
    return defaultRules.filter((rule) => threadgate.listRule.isTypeOf(rule));
  return [{ $type: RULE_SCHEMAS[replyRule].$type }];
}

/** Returns the rules for `settings`, or the account's defaults if it is absent. */
export async function resolveGateRules(
  account: AccountContext,
  settings: InteractionSettings | undefined,
): Promise<GateRules> {
  const defaults = await readDefaultGateRules(account);
  if (!settings) return defaults;
  return {
    threadgateAllowRules: settings.replyRules?.flatMap((rule) =>
      buildThreadgateRules(rule, defaults.threadgateAllowRules),
    ),
    postgateEmbeddingRules: settings.isQuoteDisabled ? [postgate.disableRule.build({})] : [],
  };
}

/** Only the root of a thread can restrict replies. */
export function buildGateRecords(
  { threadgateAllowRules: allow, postgateEmbeddingRules: embeddingRules }: GateRules,
  subject: { post: AtUriString; createdAt: DatetimeString },
  isRoot: boolean,
): GateRecord[] {
  const records: GateRecord[] = [];
  if (allow && isRoot) records.push(threadgate.$build({ ...subject, allow }));
  if (embeddingRules?.length) records.push(postgate.$build({ ...subject, embeddingRules }));
  return records;
}
