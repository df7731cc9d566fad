import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { zReportSubject } from '@/api/generated/zod.gen';
import { ReportScreen } from '@/features/moderation/ReportScreen';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';

export default function ReportRoute(): ReactNode {
  const subject = zReportSubject.safeParse(useLocalSearchParams()).data;
  return subject ? <ReportScreen subject={subject} /> : <NotFoundScreen />;
}
