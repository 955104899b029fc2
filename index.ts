import 'react-native-get-random-values';
import 'intl-pluralrules';
import './global.css';
import { API_URL } from '@env';
import { SENTRY_DSN } from '@env/optional';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { parseSettings } from '@config/settings';
import { App } from '@core/App';
import { createNativeDevice } from '@native/createNativeDevice';
import { name as appName } from './app.json';

const settings = parseSettings({ apiUrl: API_URL, sentryDsn: SENTRY_DSN });
const device = createNativeDevice(settings);

AppRegistry.registerComponent(appName, () => () => createElement(App, { settings, device }));
