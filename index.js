// These install globals that later imports read: TextDecoder, fetch and crypto.getRandomValues.
import 'expo';
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { services } from './src/native';

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
