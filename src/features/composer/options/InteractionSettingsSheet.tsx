import type { ReactNode } from 'react';

import type { InteractionSettings, ReplyRule } from '@/api/generated/types.gen';
import { CheckRow } from '@/components/CheckRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';

import { useDefaultInteractionSettings, useInteractionSettings } from './interactionSettings';
import { PanelHeader } from './PanelHeader';
import { toggleValue } from './toggleValue';
import { useEditor } from '../editor/EditorProvider';
import { closePanel, updateDraft } from '../editor/editorStore';

const TITLE = 'Who can reply';
const RULE_OPTIONS: { rule: ReplyRule; label: string }[] = [
  { rule: 'followers', label: 'Your followers' },
  { rule: 'following', label: 'People you follow' },
  { rule: 'mentioned', label: 'People you mention' },
  { rule: 'lists', label: 'People on your chosen lists' },
];

export function InteractionSettingsSheet(): ReactNode {
  const editor = useEditor();
  const { replyRules, isQuoteDisabled = false } = useInteractionSettings() ?? {};
  const hasDefaultLists = useDefaultInteractionSettings()?.replyRules?.includes('lists');

  function updateSettings(changes: Partial<InteractionSettings>): void {
    updateDraft(editor, { interactionSettings: { replyRules, isQuoteDisabled, ...changes } });
  }

  return (
    <Sheet title={TITLE} isTitleVisible={false} onClose={() => closePanel(editor)}>
      <PanelHeader title={TITLE} />
      <CheckRow
        role="radio"
        label="Anyone"
        isChecked={!replyRules}
        onPress={() => updateSettings({ replyRules: undefined })}
      />
      <CheckRow
        role="radio"
        label="Nobody"
        isChecked={replyRules?.length === 0}
        onPress={() => updateSettings({ replyRules: [] })}
      />
      <SectionLabel title="Or only" />
      {RULE_OPTIONS.filter(({ rule }) => rule !== 'lists' || hasDefaultLists).map(
        ({ rule, label }) => (
          <CheckRow
            key={rule}
            role="checkbox"
            label={label}
            isChecked={replyRules?.includes(rule) ?? false}
            onPress={() => updateSettings({ replyRules: toggleValue(replyRules ?? [], rule) })}
          />
        ),
      )}
      <SectionLabel title="Quotes" />
      <SwitchRow
        label="Allow quotes"
        value={!isQuoteDisabled}
        onChange={(isAllowed) => updateSettings({ isQuoteDisabled: !isAllowed })}
      />
    </Sheet>
  );
}
