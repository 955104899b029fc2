import 'react-native-get-random-values';
import 'intl-pluralrules';
import '../../global.css';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { parseSettings } from '@config/settings';
import { App } from '@core/App';
import { createNativeDevice } from '@native/createNativeDevice';
import { name as appName } from '../../app.json';
import { DevBilling } from '../DevBilling';
import { DevPushGateway } from '../DevPushGateway';

// `npm run android` forwards this port to the computer. The iOS simulator shares its loopback.
const settings = parseSettings({ apiUrl: 'http://127.0.0.1:8080' });
const nativeDevice = createNativeDevice(settings);
const device = {
  ...nativeDevice,
  pushGateway: new DevPushGateway(settings.apiUrl, nativeDevice.notifier),
  billing: new DevBilling(nativeDevice.storage),
};

AppRegistry.registerComponent(appName, () => () => createElement(App, { settings, device }));
