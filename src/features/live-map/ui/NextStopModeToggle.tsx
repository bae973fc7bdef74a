import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Navigation from 'lucide-react-native/icons/navigation';
import {Chip} from '@/shared/ui/Chip';
import {IconButton} from '@/shared/ui/IconButton';
import {useSetting, useStores} from '@/store/storeHooks';

const MODES = {
  routeOrder: {label: 'Route order', icon: ListOrdered, otherMode: 'nearest'},
  nearest: {label: 'Nearest', icon: Navigation, otherMode: 'routeOrder'},
} as const;

export function NextStopModeToggle({isIconOnly}: {isIconOnly?: boolean}) {
  const {recordActions, viewStore} = useStores();
  const {label, icon, otherMode} = MODES[useSetting('nextStopMode')];
  const accessibleName = `Next stop by: ${label}`;
  const toggleMode = () =>
    recordActions.updateSettings({nextStopMode: otherMode});

  return isIconOnly ? (
    <IconButton
      label={accessibleName}
      icon={icon}
      onPress={() => {
        toggleMode();
        viewStore.showNotice(`Next stop by: ${MODES[otherMode].label}`);
      }}
    />
  ) : (
    <Chip
      label={label}
      accessibleName={accessibleName}
      icon={icon}
      onPress={toggleMode}
    />
  );
}
