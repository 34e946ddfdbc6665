import type { PreviewDriver } from './previewDriver';

type DatabaseMode = 'normal' | 'stalled' | 'failing';

/** Runs in the page. expo-sqlite sends every statement to its worker through `postMessage`. */
function interceptStatements(mode: DatabaseMode) {
  const resetEventName = 'databasemodereset';
  dispatchEvent(new Event(resetEventName));
  if (mode === 'normal') return;
  const { postMessage } = Worker.prototype;
  const runOnReset = (listener: () => void) =>
    addEventListener(resetEventName, listener, { once: true });
  runOnReset(() => (Worker.prototype.postMessage = postMessage));
  Worker.prototype.postMessage = function (message) {
    if (mode === 'failing') throw new Error('The database mode is "failing".');
    runOnReset(() => this.postMessage(message));
  };
}

/** Delays or fails the app's SQLite statements, for pictures of loading and error states. */
export function setDatabaseMode(app: PreviewDriver, mode: DatabaseMode) {
  return app.page.evaluate(interceptStatements, mode);
}
