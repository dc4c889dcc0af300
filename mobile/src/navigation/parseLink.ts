import { LINK_PREFIX } from '@rangebell/core';

type LinkTarget =
  { kind: 'alerts' | 'home' } | { kind: 'folder' | 'position'; id: string };

/** Excludes what Firestore reads as a path. */
const DOCUMENT_ID_PATTERN = /^[\w-]{1,200}$/;

/** Null for another app's URL. Any rangebell:// link that is not understood opens the home screen. */
export function parseLink(url: string): LinkTarget | null {
  if (!url.toLowerCase().startsWith(LINK_PREFIX)) {
    return null;
  }
  const [kind, id = ''] = url
    .slice(LINK_PREFIX.length)
    .replace(/[?#].*/, '')
    .split('/');
  if (kind === 'alerts') {
    return { kind };
  }
  if (
    (kind === 'folder' || kind === 'position') &&
    DOCUMENT_ID_PATTERN.test(id)
  ) {
    return { kind, id };
  }
  return { kind: 'home' };
}
