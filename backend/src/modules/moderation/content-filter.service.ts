import { app } from '@bsky/sdk/lexicons';
import { LABELS } from '@bsky/sdk/moderation';
import type { InterpretedLabelValueDefinition, ModerationPrefs } from '@bsky/sdk/moderation';

import {
  readCachedPreferences,
  selectPreferences,
  updatePreferences,
} from '../../network/preferences.js';
import type { Preferences } from '../../network/preferences.js';
import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { mapActor } from '../actor/actor.mapper.js';
import { fetchLabelers } from './fetch-labelers.js';
import { getLabelDescription, getLabelName } from './label-name.js';
import { loadModerationContext } from './moderation-context.js';
import type { ContentFilterChange, ContentFilters, LabelFilter } from './moderation.validation.js';

const { adultContentPref, contentLabelPref, declaredAgePref } = app.bsky.actor.defs;

const GLOBAL_DEFINITIONS = [LABELS.porn, LABELS.sexual, LABELS['graphic-media'], LABELS.nudity];

function isUnderage(preferences: Preferences): boolean {
  return selectPreferences(declaredAgePref, preferences)[0]?.isOverAge18 === false;
}

function mapLabelFilter(
  definition: InterpretedLabelValueDefinition,
  { labelers, labels }: ModerationPrefs,
): LabelFilter {
  const { identifier, definedBy, defaultSetting, flags } = definition;
  const labeler = labelers.find(({ did }) => did === definedBy);
  const setting = labeler?.labels[identifier] ?? labels[identifier] ?? defaultSetting;
  return {
    label: identifier,
    labelerDid: definedBy,
    name: getLabelName(definition),
    description: getLabelDescription(definition),
    visibility: setting === 'hide' || setting === 'warn' ? setting : 'show',
    isAdultOnly: flags.includes('adult'),
  };
}

export async function readContentFilters(account: AccountContext): Promise<ContentFilters> {
  const moderation = await loadModerationContext(account);
  const { prefs, labelDefs = {} } = moderation.labelOptions;
  const definitions = [...GLOBAL_DEFINITIONS, ...Object.values(labelDefs).flat()];
  const labelerViews = await fetchLabelers(
    account.app,
    prefs.labelers.map(({ did }) => did),
  );
  return {
    isAdultContentEnabled: prefs.adultContentEnabled,
    isUnderage: isUnderage(await readCachedPreferences(account)),
    labelers: labelerViews.map(({ creator }) => mapActor(creator, moderation)),
    labels: definitions.map((definition) => mapLabelFilter(definition, prefs)),
  };
}

function setAdultContent(preferences: Preferences, enabled: boolean): Preferences {
  if (enabled && isUnderage(preferences)) {
    throw new HttpError(403, 'FORBIDDEN', 'The declared age of the account is below 18');
  }
  const [previousEntry] = selectPreferences(adultContentPref, preferences);
  return [
    ...preferences.filter(({ $type }) => $type !== adultContentPref.$type),
    adultContentPref.build({ ...previousEntry, enabled }),
  ];
}

function setLabelVisibility(
  preferences: Preferences,
  { label, labelerDid, visibility }: Extract<ContentFilterChange, { type: 'label' }>,
): Preferences {
  const previousEntries = selectPreferences(contentLabelPref, preferences).filter(
    (entry) => entry.label === label && entry.labelerDid === labelerDid,
  );
  return [
    ...preferences.filter((preference) => !previousEntries.some((entry) => entry === preference)),
    contentLabelPref.build({
      ...previousEntries[0],
      label,
      labelerDid,
      visibility: visibility === 'show' ? 'ignore' : visibility,
    }),
  ];
}

export async function changeContentFilter(
  account: AccountContext,
  change: ContentFilterChange,
): Promise<void> {
  await updatePreferences(account, (preferences) =>
    change.type === 'adultContent'
      ? setAdultContent(preferences, change.isEnabled)
      : setLabelVisibility(preferences, change),
  );
}
