import {AppRegistry} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {App} from './src/app/App';
import {createNativeServices} from './src/services/native/createNativeServices';
import {name as appName} from './app.json';

const services = createNativeServices();

function PorchlightRoot() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => PorchlightRoot);
