import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {MAX_CUSTOMER_COUNT} from '@/entities/customer/customer';
import {ValueTooLargeError} from '@/services/repository';
import type {FormStatus} from '@/shared/ui/FormScreen';
import {CustomerLimitError} from './records/customerReducers';

function getSaveErrorMessage(error: unknown, verb: string): string {
  if (error instanceof CustomerLimitError) {
    return `A route holds up to ${MAX_CUSTOMER_COUNT} customers. Delete one to add another.`;
  }
  if (error instanceof ValueTooLargeError) {
    return 'Porchlight has no room for more records of this kind. Delete old ones or shorten notes, then try again.';
  }
  return `Couldn’t ${verb}. Check that your phone has free space, then try again.`;
}

/**
 * Runs a screen's save once, closes the screen when it succeeds, and asks
 * before leaving while `isDirty`.
 */
export function useSaveSession(isDirty: boolean) {
  const navigation = useNavigation();
  const phaseRef = useRef<'editing' | 'saving' | 'closing'>('editing');
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty || isSaving, ({data}) => {
    if (phaseRef.current === 'closing') {
      navigation.dispatch(data.action);
    } else if (phaseRef.current === 'editing') {
      setExitAction(data.action);
    }
  });

  /** `save` resolves to false to keep the screen open without an error. */
  async function runSave(save: () => Promise<unknown>, verb = 'save') {
    if (phaseRef.current !== 'editing') {
      return;
    }
    phaseRef.current = 'saving';
    setIsSaving(true);
    setSaveError(null);
    const result = await save().catch((error: unknown) => {
      setSaveError(getSaveErrorMessage(error, verb));
      return false;
    });
    if (result === false) {
      phaseRef.current = 'editing';
      setIsSaving(false);
    } else {
      phaseRef.current = 'closing';
      navigation.goBack();
    }
  }

  const status: FormStatus = {
    isSaving,
    saveError,
    discardPrompt: exitAction && {
      onConfirm() {
        setExitAction(null);
        if (phaseRef.current === 'editing') {
          phaseRef.current = 'closing';
          navigation.dispatch(exitAction);
        }
      },
      onCancel: () => setExitAction(null),
    },
  };

  function runDelete(deleteRecord: () => Promise<void>) {
    void runSave(deleteRecord, 'delete');
  }

  return {status, runSave, runDelete};
}
