import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useTheme } from '@/theme/ThemeProvider';
import { formatCompactCount, formatQuantity } from '@/utils/formatCount';

import { analyzePost } from './analyzePost';
import { useEditorState } from '../editor/EditorProvider';
import { selectPost } from '../editor/editorStore';
import { MAX_TEXT_GRAPHEMES } from '../limits';

const RING = { cx: 12, cy: 12, r: 10, strokeWidth: 3, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** The characters that the active post has left. */
export function CharacterCounter(): ReactNode {
  const { colors } = useTheme();
  const post = useEditorState(selectPost);
  if (!post) return null;

  const { graphemeCount, exceededLimit } = analyzePost(post);
  const isOverLimit = exceededLimit === 'graphemes' || exceededLimit === 'bytes';
  const remainingCount = MAX_TEXT_GRAPHEMES - graphemeCount;
  const usedFraction = isOverLimit ? 1 : graphemeCount / MAX_TEXT_GRAPHEMES;
  const quantity = formatQuantity(Math.abs(remainingCount), 'character');

  return (
    <View
      accessible
      role="img"
      aria-label={remainingCount < 0 ? `${quantity} too many` : `${quantity} left`}
      className="flex-row items-center gap-1.5"
    >
      <Text
        variant="small"
        weight={isOverLimit ? 'extrabold' : 'semibold'}
        tone={isOverLimit ? 'danger' : 'muted'}
      >
        {remainingCount < 0 ? `−${formatCompactCount(-remainingCount)}` : remainingCount}
      </Text>
      <Svg width={24} height={24} aria-hidden>
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={isOverLimit ? colors.danger : colors.accentText}
          strokeDasharray={[usedFraction * CIRCUMFERENCE, (1 - usedFraction) * CIRCUMFERENCE]}
          strokeDashoffset={CIRCUMFERENCE / 4}
        />
      </Svg>
    </View>
  );
}
