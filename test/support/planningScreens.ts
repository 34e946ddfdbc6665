import type { AppDriver } from './renderApps';

export async function pressControls(app: AppDriver, ...names: (string | RegExp)[]) {
  for (const name of names) await app.pressControl(name);
}

/** Adds catalog entries at every location. Focusing the search field counts as a tap. */
export async function addAnalyses(app: AppDriver, ...names: string[]) {
  await app.pressControl('Add analyses');
  for (const name of names) {
    await app.fillField('Search', name);
    app.tapCount++;
    await app.pressControl(name);
  }
  await pressControls(app, 'Done', 'Add to plan');
}
