import axe from 'axe-core';

const RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
];

/** Returns one line for each unlabelled control, nested control and contrast failure on the page. */
export async function findAccessibilityViolations(page) {
  await page.evaluate(`window.axe || (() => { ${axe.source} })(); undefined`);
  const violations = await page.evaluate(
    async (rules) => (await window.axe.run({ runOnly: rules, resultTypes: ['violations'] })).violations,
    RULES,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.any[0]?.message} ${node.html.slice(-120)}`),
  );
}
