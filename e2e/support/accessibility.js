const {AxeBuilder} = require('@axe-core/playwright');

const FAILING_IMPACTS = ['serious', 'critical'];

/** Returns one line per element with a serious or critical axe violation. */
async function findAccessibilityFaults(page) {
  const {violations} = await new AxeBuilder({page})
    .include('.phone')
    .options({resultTypes: ['violations']})
    // The default mode opens a second page per run, to merge the results of frames.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => FAILING_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(({html, any, all, none}) => {
        const [{message}] = [...any, ...all, ...none];
        const element = html.replace(/ (class|style)="[^"]*"/g, '');
        return `${id}: ${message}: ${element.slice(0, 160)}`;
      }),
    );
}

module.exports = {findAccessibilityFaults};
