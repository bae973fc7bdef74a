import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useSaveSession} from './useSaveSession';

/** `useSaveSession` for a react-hook-form form: validates, then saves. */
export function useFormSession<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  hasOtherChanges = false,
) {
  const session = useSaveSession(form.formState.isDirty || hasOtherChanges);

  function submitForm(save: (values: Output) => Promise<unknown>) {
    void form.handleSubmit(values => session.runSave(() => save(values)))();
  }

  return {...session, submitForm};
}
