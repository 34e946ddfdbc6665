import type { PreviewDriver } from './previewDriver';

type Name = string | RegExp;

/** Returns a function that presses `controls`, waits for `expectedText` and saves a screenshot. */
export function createStateCapture(flowName: string) {
  return async (app: PreviewDriver, controls: Name[], expectedText: Name, name: string) => {
    for (const control of controls) await app.pressControl(control);
    await app.waitForText(expectedText);
    await app.saveScreenshot(`${flowName}/${name}`);
  };
}
