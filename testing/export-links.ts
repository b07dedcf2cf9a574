/** An export's links as one object each, whichever version wrote them. */
export function flatLinks(importLinks) {
  return importLinks.flatMap(({ source, recordType, ...columns }) =>
    [columns.externalId].flat().map((_, index) => ({
      source,
      recordType,
      ...Object.fromEntries(
        Object.entries(columns).map(([name, values]) => [name, [values].flat()[index]]),
      ),
    })),
  );
}
