import type { IncomingShare, SharedContent } from '@/services/incomingShare';

/**
 * Shares what the preview's address holds at launch: `/share?text=…&file=<data URL>&file=…`.
 */
export function createFakeIncomingShare(): IncomingShare {
  const parameters = new URLSearchParams(location.pathname === '/share' ? location.search : '');
  let content: SharedContent = {
    text: parameters.get('text') ?? '',
    files: parameters
      .getAll('file')
      .map((uri) => ({ uri, mime: uri.replace(/^data:|[;,].*/g, '') })),
  };

  return {
    readContent: () => content,
    clearContent() {
      content = { text: '', files: [] };
    },
  };
}
