/** Every page of a paged service, in order. */
export async function allPages(service, context, filter = null) {
  const pages = [];
  let cursor = null;
  do {
    const page = await service(context, filter, cursor);
    pages.push(page.items);
    cursor = page.next;
  } while (cursor);
  return pages;
}
