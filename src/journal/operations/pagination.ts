export const PAGE_SIZE = 20

export interface Page<Item> {
  items: Item[]
  hasNextPage: boolean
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
