import { compile } from 'html-to-text';
import type { RawBoard } from './reply-schemas';

const MAX_HTML_LENGTH = 10_000;
const MAX_HTML_DEPTH = 50;

const convertHtmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: MAX_HTML_DEPTH },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
  ],
});

/** Returns each distinct station notice as one line of plain text. */
export function mapNotices({ nrccMessages }: RawBoard): string[] {
  const notices = (nrccMessages ?? [])
    .map((message) => (message?.xhtmlMessage ?? '').slice(0, MAX_HTML_LENGTH))
    .map((html) => convertHtmlToText(html).replace(/\s+/g, ' ').trim())
    .filter(Boolean);
  return [...new Set(notices)];
}
