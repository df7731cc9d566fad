import { useQuery } from '@tanstack/react-query';

import type { InteractionSettings } from '@/api/generated/types.gen';
import { getDefaultInteractionSettingsQueryOptions } from '@/api/publishing';
import { useAccountScope } from '@/auth/AccountScope';

import { useEditorState } from '../editor/EditorProvider';

/** Undefined until loaded. */
export function useDefaultInteractionSettings(): InteractionSettings | undefined {
  const { api } = useAccountScope();
  return useQuery(getDefaultInteractionSettingsQueryOptions(api)).data;
}

/** The draft's own settings, or else the account's defaults. */
export function useInteractionSettings(): InteractionSettings | undefined {
  const defaultSettings = useDefaultInteractionSettings();
  return useEditorState(({ draft }) => draft.interactionSettings) ?? defaultSettings;
}

export function describeInteractionSettings(settings: InteractionSettings | undefined): string {
  if (!settings) return 'Who can reply';
  if (!settings.replyRules) return settings.isQuoteDisabled ? 'Quotes off' : 'Anyone can reply';
  return settings.replyRules.length > 0 ? 'Some can reply' : 'Nobody can reply';
}
