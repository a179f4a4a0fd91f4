import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import type { Page } from '@/application/ports/storage';
import { useApplication } from '@/features/common/application-context';

import { PAGE_SIZE } from './page-size';
import { type Query, useQuery } from './use-query';

type LoadPage<Item> = (page: Page) => Promise<Item[]>;

/** Loads each page once for a given `loadPage` and `dataVersion`. */
function createPageCache<Item>() {
  let cache: { loadPage: LoadPage<Item>; dataVersion: number; pages: Item[][] } | null = null;

  return async function loadPages(
    loadPage: LoadPage<Item>,
    dataVersion: number,
    pageCount: number,
  ) {
    if (cache?.loadPage !== loadPage || cache.dataVersion !== dataVersion) {
      cache = { loadPage, dataVersion, pages: [] };
    }
    const { pages } = cache;
    for (let pageIndex = pages.length; pageIndex < pageCount; pageIndex += 1) {
      pages[pageIndex] = await loadPage({ offset: pageIndex * PAGE_SIZE, limit: PAGE_SIZE });
    }
    const hasMore = (pages.at(-1)?.length ?? 0) >= PAGE_SIZE;
    return { items: pages.flat(), nextPageCount: hasMore ? pageCount + 1 : pageCount };
  };
}

export type PagedQuery<Item> = Query<{ items: Item[] }> & {
  hasMore: boolean;
  loadMore: () => void;
};

/** A query that `loadMore` extends page by page. A new `loadPage` returns to the first page. */
export function usePagedQuery<Item>(loadPage: LoadPage<Item>): PagedQuery<Item> {
  const dataVersion = useStore(useApplication().dataVersion.store);
  const [loadPages] = useState(() => createPageCache<Item>());
  const [request, setRequest] = useState({ loadPage, pageCount: 1 });
  const pageCount = request.loadPage === loadPage ? request.pageCount : 1;

  const query = useQuery(
    useCallback(
      () => loadPages(loadPage, dataVersion, pageCount),
      [loadPages, loadPage, dataVersion, pageCount],
    ),
  );

  function loadMore(): void {
    if (query.status === 'ready') setRequest({ loadPage, pageCount: query.data.nextPageCount });
  }

  const hasMore = query.status === 'ready' && query.data.nextPageCount > pageCount;
  return { ...query, hasMore, loadMore };
}
