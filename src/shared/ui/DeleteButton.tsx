import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {ConfirmationSheet} from './ConfirmationSheet';
import {TextButton} from './TextButton';

interface DeleteButtonProps {
  /** The kind of record, such as "tip". */
  noun: string;
  consequence: string;
  onDelete: () => void;
}

/** Asks for confirmation, then calls `onDelete`. */
export function DeleteButton({noun, consequence, onDelete}: DeleteButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton
        label={`Delete ${noun}`}
        icon={Trash}
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon={Trash}
          tone="danger"
          title={`Delete this ${noun}?`}
          message={consequence}
          confirmLabel="Delete"
          onConfirm={() => {
            setIsConfirming(false);
            onDelete();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
