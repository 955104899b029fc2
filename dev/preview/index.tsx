import { AppRegistry } from 'react-native';
import { parseSettings } from '@config/settings';
import { App } from '@core/App';
import { name as appName } from '../../app.json';
import { createBrowserDevice } from './createBrowserDevice';
import { DesktopLayout } from './DesktopLayout';

const DESKTOP_MIN_WIDTH = 820;

async function startPreview(): Promise<void> {
  const response = await fetch('/settings.json');
  const settings = parseSettings(await response.json());
  const root =
    window.innerWidth >= DESKTOP_MIN_WIDTH ? (
      <DesktopLayout apiUrl={settings.apiUrl} />
    ) : (
      <App settings={settings} device={createBrowserDevice(settings.apiUrl)} />
    );

  AppRegistry.registerComponent(appName, () => () => root);
  AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
}

void startPreview();
