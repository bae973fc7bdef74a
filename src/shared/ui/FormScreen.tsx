import {useNavigation} from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {Banner} from './Banner';
import {Button} from './Button';
import {
  ConfirmationSheet,
  type ConfirmationHandlers,
} from './ConfirmationSheet';
import {FormScrollView} from './FormScrollView';
import {Screen} from './Screen';
import {ScreenFooter} from './ScreenFooter';
import {ScreenHeader} from './ScreenHeader';

export interface FormStatus {
  isSaving: boolean;
  saveError: string | null;
  /** Set while the driver is trying to leave a changed form. */
  discardPrompt: ConfirmationHandlers | null;
}

interface FormScreenProps {
  title: string;
  subtitle?: string;
  status: FormStatus;
  onSave: () => void;
  /** Rendered above the fields; does not scroll. */
  pinnedContent?: ReactNode;
  children: ReactNode;
}

export function FormScreen({
  title,
  subtitle,
  status,
  onSave,
  pinnedContent,
  children,
}: FormScreenProps) {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        onBack={() => navigation.goBack()}
      />
      {pinnedContent}
      <FormScrollView>{children}</FormScrollView>
      <ScreenFooter>
        {status.saveError && (
          <Banner
            icon={TriangleAlert}
            tone="danger"
            message={status.saveError}
          />
        )}
        <Button label="Save" isBusy={status.isSaving} onPress={onSave} />
      </ScreenFooter>
      {status.discardPrompt && (
        <ConfirmationSheet
          icon={PencilOff}
          tone="danger"
          title="Discard your changes?"
          message="What you entered here won’t be saved."
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          {...status.discardPrompt}
        />
      )}
    </Screen>
  );
}
