import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query'

export const PAGE_SIZE = 20

export interface Page<Item> {
  items: Item[]
  hasNextPage: boolean
}

export type PagedQueryOptions<Item> = UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  InfiniteData<Page<Item>>,
  QueryKey,
  number
>

/** Pages are addressed by index, so that a list can drop its first pages and load them again. */
export const PAGINATION_OPTIONS = {
  initialPageParam: 0,
  getNextPageParam: (page: Page<unknown>, _pages: unknown, pageIndex: number): number | null =>
    page.hasNextPage ? pageIndex + 1 : null,
  getPreviousPageParam: (_page: unknown, _pages: unknown, pageIndex: number): number | null =>
    pageIndex > 0 ? pageIndex - 1 : null,
}

interface PageableQuery<Row> {
  limit(rowCount: number): { offset(rowCount: number): PromiseLike<Row[]> }
}

/** Runs an ordered Drizzle query for one page. */
export async function selectPage<Row>(
  query: PageableQuery<Row>,
  pageIndex: number,
): Promise<Page<Row>> {
  const rows = await query.limit(PAGE_SIZE + 1).offset(pageIndex * PAGE_SIZE)
  return { items: rows.slice(0, PAGE_SIZE), hasNextPage: rows.length > PAGE_SIZE }
}
