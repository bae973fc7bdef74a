import {useNavigation} from '@react-navigation/native';

/** The action of an empty state that the driver resolves on the map. */
export function useOpenMapAction() {
  const navigation = useNavigation();
  return {
    label: 'Open the map',
    onPress: () => navigation.navigate('Tabs', {screen: 'Map'}),
  };
}
