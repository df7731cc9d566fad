import { getSystemLinkPath } from '@/navigation/getSystemLinkPath';

export function redirectSystemPath({ path }: { path: string }): string {
  return getSystemLinkPath(path);
}
