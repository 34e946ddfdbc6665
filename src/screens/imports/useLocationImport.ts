import { useState } from 'react';

import { importLocations } from '../../commands/imports/importLocations';
import type { ImportOptions, LocationFile } from '../../commands/imports/locationFile';
import { pickLocationFile } from '../../commands/imports/pickLocationFile';
import { type ImportPreview, previewLocations } from '../../commands/imports/previewLocations';
import type { Schemas } from '../../domain/records';
import { useWorkspace } from '../../store/hooks';
import { type AsyncAction, useAsyncAction } from '../../store/useAsyncAction';

interface Draft {
  file: LocationFile;
  preview: ImportPreview;
}

interface LocationImport {
  draft: Draft | null;
  result: Schemas['ImportResult'] | null;
  action: AsyncAction<[step: () => Promise<void>]>;
  chooseFile(): Promise<void>;
  changeOptions(options: ImportOptions): Promise<void>;
  confirmImport(): Promise<void>;
}

/** One step runs at a time, so a confirmation always saves the preview on the screen. */
export function useLocationImport(projectId: string): LocationImport {
  const workspace = useWorkspace();
  const [draft, setDraft] = useState<Draft | null>(null);
  const [result, setResult] = useState<LocationImport['result']>(null);
  const action = useAsyncAction((runStep: () => Promise<void>) => runStep());

  async function loadPreview(file: LocationFile | null): Promise<void> {
    if (file) setDraft({ file, preview: await previewLocations(workspace, projectId, file) });
  }

  async function saveDraft(): Promise<void> {
    if (draft) setResult(await importLocations(workspace, projectId, draft.file));
  }

  return {
    draft,
    result,
    action,
    chooseFile: () => action.run(() => pickLocationFile(workspace).then(loadPreview)),
    changeOptions: (options) => action.run(() => loadPreview(draft && { ...draft.file, options })),
    confirmImport: () => action.run(saveDraft),
  };
}
