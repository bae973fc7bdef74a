import Flag from 'lucide-react-native/icons/flag';
import {Tag} from '@/shared/ui/Tag';

export function LateTag({label = 'Late'}: {label?: string}) {
  return <Tag icon={Flag} tone="danger" label={label} isSmall />;
}
