import { MS_PER_MINUTE } from '@rightaway/shared';
import { LIVE_MAX_AGE_MS } from '../../common/fetch-cache';
import type { FollowUpLoader } from '../../provider/follow-up-loader';
import type { BoardPage, BoardRow, PageQuery } from '../../provider/model';
import { getPageKey, type RailStore } from '../../provider/rail-store';

/** How long a page's lack of relevant rows is trusted. Times are never taken from so old a page. */
const EMPTY_PAGE_MAX_AGE_MS = 5 * MS_PER_MINUTE;

export type RowPredicate = (row: BoardRow) => boolean;

/** Keeps only the cancelled rows, without their calling points. */
function omitLiveTimes(page: BoardPage): BoardPage {
  const cancelledRows = page.rows.filter(({ source }) => source.isCancelled);
  return { ...page, rows: cancelledRows.map((row) => ({ ...row, laterStops: null })) };
}

/** Reads up to `maxPageCount` distinct pages for one board. */
export class PageReader {
  private readonly pagesByKey = new Map<string, Promise<BoardPage | undefined>>();

  constructor(
    private readonly store: RailStore,
    private readonly loader: FollowUpLoader,
    private readonly maxPageCount: number,
  ) {}

  /** Reads the page without which there is no board. Rejects when the provider fails. */
  readFirstPage(query: PageQuery): Promise<BoardPage> {
    const page = this.store.getPage(query, 'primary');
    this.pagesByKey.set(getPageKey(query), page);
    return page;
  }

  /** Resolves to undefined past the page limit or the deadline, or when the provider fails. */
  async readPage(query: PageQuery, isRelevant: RowPredicate): Promise<BoardPage | undefined> {
    const key = getPageKey(query);
    if (!this.pagesByKey.has(key) && this.pagesByKey.size < this.maxPageCount) {
      this.pagesByKey.set(key, this.loadPage(query, isRelevant));
    }
    return this.pagesByKey.get(key);
  }

  private async loadPage(query: PageQuery, isRelevant: RowPredicate) {
    const isFresh = this.store.findCachedPage(query, LIVE_MAX_AGE_MS) !== undefined;
    const cachedPage = this.store.findCachedPage(query, EMPTY_PAGE_MAX_AGE_MS);
    const isKnownEmpty = cachedPage?.unreadableRowCount === 0 && !cachedPage.rows.some(isRelevant);
    return isKnownEmpty && !isFresh ? omitLiveTimes(cachedPage) : this.loader.loadPage(query);
  }
}
