import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useServices } from '../../store/hooks';
import { type AsyncAction, useAsyncAction } from '../../store/useAsyncAction';
import { useAppNavigation } from './useAppNavigation';
import { useDiscardGuard } from './useDiscardGuard';

interface EditorOptions<Output, Arguments extends unknown[], Result> {
  /** True when state outside the form has unsaved edits. */
  hasOtherEdits?: boolean;
  saveValues(values: Output, ...saveArguments: Arguments): Promise<Result>;
  /** Defaults to going back. */
  leaveEditor?(result: Result): void;
  onInvalid?(): void;
}

/** Validates and saves a screen's form at most once, and guards its unsaved edits. */
export function useEditor<Input extends FieldValues, Output, Arguments extends unknown[], Result>(
  form: UseFormReturn<Input, unknown, Output>,
  {
    hasOtherEdits = false,
    saveValues,
    leaveEditor,
    onInvalid,
  }: EditorOptions<Output, Arguments, Result>,
): { save: AsyncAction<Arguments> } & ReturnType<typeof useDiscardGuard> {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const guard = useDiscardGuard(form.formState.isDirty || hasOtherEdits);
  // The screen still receives taps during its exit transition.
  const isSaved = useRef(false);
  const save = useAsyncAction(async (...saveArguments: Arguments) => {
    if (isSaved.current) return;
    await form.handleSubmit(async (values) => {
      const result = await saveValues(values, ...saveArguments);
      isSaved.current = true;
      haptics.signalSuccess();
      guard.allowLeaving();
      if (leaveEditor) leaveEditor(result);
      else navigation.goBack();
    }, onInvalid)();
  });
  return { save, ...guard };
}
