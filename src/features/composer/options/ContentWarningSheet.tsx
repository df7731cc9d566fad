import type { ReactNode } from 'react';

import type { ContentWarning } from '@/api/generated/types.gen';
import { CheckRow } from '@/components/CheckRow';
import { Sheet } from '@/components/Sheet';

import { PanelHeader } from './PanelHeader';
import { toggleValue } from './toggleValue';
import { useEditor, useEditorState } from '../editor/EditorProvider';
import { closePanel, selectPost, updatePost } from '../editor/editorStore';

const TITLE = 'Content warning';
const WARNING_OPTIONS: { warning: ContentWarning; label: string; description: string }[] = [
  { warning: 'sexual', label: 'Suggestive', description: 'Meant for adults, but not explicit' },
  { warning: 'nudity', label: 'Nudity', description: 'Artistic or non-sexual nudity' },
  { warning: 'porn', label: 'Adult content', description: 'Sexual activity or erotic nudity' },
  {
    warning: 'graphic-media',
    label: 'Graphic media',
    description: 'Injury, violence or anything else that may disturb',
  },
];

export function describeContentWarnings(warnings: ContentWarning[]): string {
  return WARNING_OPTIONS.filter(({ warning }) => warnings.includes(warning))
    .map(({ label }) => label)
    .join(', ');
}

export function ContentWarningSheet(): ReactNode {
  const editor = useEditor();
  const post = useEditorState(selectPost);
  if (!post) return null;

  return (
    <Sheet title={TITLE} isTitleVisible={false} onClose={() => closePanel(editor)}>
      <PanelHeader title={TITLE} />
      {WARNING_OPTIONS.map(({ warning, ...texts }) => (
        <CheckRow
          key={warning}
          role="checkbox"
          {...texts}
          isChecked={post.contentWarnings.includes(warning)}
          onPress={() =>
            updatePost(editor, post.id, {
              contentWarnings: toggleValue(post.contentWarnings, warning),
            })
          }
        />
      ))}
    </Sheet>
  );
}
