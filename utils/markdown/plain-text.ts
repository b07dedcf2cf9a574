import { i18n } from '@/locales/i18n';

import { foldedStart } from './fold';
import type { Inline } from './inline';
import { type Block, parseMarkdown } from './parse';
import { markSpoilers } from './spoilers';

/** What stands for a spoiler where it cannot be tapped. */
export function spoilerStandIn(): string {
  return `[${i18n.t('markdown.spoiler')}]`;
}

function ofRun(run: Inline): string {
  if (run.type === 'text') return run.text;
  if (run.type === 'spoiler') return spoilerStandIn();
  if (run.type === 'picture') return `[${ofRuns(run.children) || i18n.t('markdown.picture')}]`;
  // Without italics or a line through them, *hugs* and ~~never~~ need their marks.
  const marker = run.type === 'em' || run.type === 's' ? run.marker : '';
  return marker + ofRuns(run.children) + marker;
}

const ofRuns = (runs: Inline[]): string => runs.map(ofRun).join('');
const ofBlocks = (blocks: Block[]): string => blocks.map(ofBlock).filter(Boolean).join('\n');

function ofBlock(block: Block): string {
  switch (block.type) {
    case 'rule':
      return '';
    case 'quote':
      return ofBlocks(block.blocks);
    case 'list':
      return block.items.map(({ marker, blocks }) => `${marker} ${ofBlocks(blocks)}`).join('\n');
    case 'table':
      return [block.head, ...block.rows].map((row) => row.map(ofRuns).join(' · ')).join('\n');
    default:
      return ofRuns(block.content);
  }
}

/**
 * Writing without its formatting and with its spoilers hidden, for a row, a chip or a screen
 * reader's label. Only about the first `length` characters are read.
 */
export function plainText(text: string, length = 300): string {
  const marked = markSpoilers(text);
  const start = foldedStart(marked, { characters: length, lines: length });
  return ofBlocks(parseMarkdown(start)) + (start.length < marked.length ? '…' : '');
}
