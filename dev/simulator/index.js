import { AppRegistry } from 'react-native';
import { name as appName } from '../../mobile/app.json';
import App from './App';

AppRegistry.registerComponent(appName, () => App);
