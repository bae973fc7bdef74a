import {AppRegistry} from 'react-native';
import {App} from './src/app/App';
import {createNativeServices} from './src/services/native/createNativeServices';
import {name as appName} from './app.json';

const services = createNativeServices();

function PorchlightRoot() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PorchlightRoot);
