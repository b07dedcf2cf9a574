import { source } from 'axe-core';

/** axe is put into a page once: loading it again at every stop cost more than running it. */
export async function axeFaults(page, rules = undefined) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(source);
  const violations = await page.evaluate(
    async (runOnly) =>
      (await window.axe.run({ resultTypes: ['violations'], ...(runOnly && { runOnly }) }))
        .violations,
    rules,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.slice(0, 2).map(({ html }) => `${id}: ${html.slice(0, 160)}`),
  );
}
