import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useFormState, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Refusal } from '@/stores/errors';
import { confirm } from './Dialog';
import { revealFirstError } from './reveal-error';
import { showError } from './toast';

interface Options {
  /** Asks before the driver leaves with unsaved typing. Defaults to true. */
  guardsLeaving?: boolean;
}

/**
 * The press handler for a form's button. A refusal that names one of its fields is shown at that field.
 * An edit saves only `changes`, the fields that the driver touched: another phone may have changed the rest meanwhile.
 */
export function useSubmit<Values extends FieldValues, Output extends object>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output, changes: Partial<Output>) => Promise<void>,
  { guardsLeaving = true }: Options = {},
): () => Promise<void> {
  const navigation = useNavigation();
  const { isDirty, dirtyFields, submitCount } = useFormState({ control: form.control });
  const isSaving = useRef(false);
  useEffect(() => (submitCount > 0 ? revealFirstError() : undefined), [submitCount]);

  usePreventRemove(guardsLeaving && isDirty, async ({ data }) => {
    const mayLeave =
      isSaving.current ||
      (await confirm({
        title: 'Leave without saving?',
        label: 'Discard changes',
        kind: 'danger',
        dismiss: 'Keep editing',
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  function showRefusal(error: unknown): void {
    const field = error instanceof Refusal ? error.problem.field : undefined;
    if (!(error instanceof Refusal) || !field || !(field in form.getValues())) return showError(error);
    form.setError(field as FieldPath<Values>, { message: error.message }, { shouldFocus: true });
  }

  return () =>
    form.handleSubmit(async (values) => {
      if (isSaving.current) return;
      isSaving.current = true;
      const changes = Object.entries(values).filter(([field]) => field in dirtyFields);
      await save(values, Object.fromEntries(changes) as Partial<Output>).catch(showRefusal);
      isSaving.current = false;
    })();
}
