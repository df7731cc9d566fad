import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { GroupName } from '@/api/generated/types.gen';
import { buildLimitedTextSchema } from '@/utils/limitedText';

const MAX_NAME_GRAPHEMES = 50;

const groupNameSchema = z.object({
  name: buildLimitedTextSchema(MAX_NAME_GRAPHEMES).min(1, 'Enter a name for the group.'),
});

export function useGroupNameForm(initialName: string): UseFormReturn<GroupName> {
  return useForm({ resolver: zodResolver(groupNameSchema), defaultValues: { name: initialName } });
}
