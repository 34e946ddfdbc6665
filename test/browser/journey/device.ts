import { expect } from '@playwright/test';

import { buildEmail } from '../../support/organization';
import type { PreviewDriver } from '../../support/previewDriver';

/** Four devices share the processor, and a step can wait for a sync between two of them. */
const STEP_TIMEOUT_MS = 90_000;

export interface Well {
  name: string;
  lat: number;
  lon: number;
}

export type StepCallback = (stepName: string, app: PreviewDriver) => Promise<void>;

export function createDevice(app: PreviewDriver, displayName: string, onStep?: StepCallback) {
  return {
    ...app,
    displayName,
    email: buildEmail(displayName),
    async pressControls(...names: (string | RegExp)[]) {
      for (const name of names) await app.pressControl(name);
    },
    /** Asserts that the screen shows `expectedText`, then reports the step. */
    async checkStep(stepName: string, expectedText: string | RegExp) {
      await expect(app.findText(expectedText)).toBeVisible({ timeout: STEP_TIMEOUT_MS });
      await onStep?.(stepName, app);
    },
  };
}

export type Device = ReturnType<typeof createDevice>;
