import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '@shared/device/DeviceContext';
import { BrowserFlow, type FlowOutcome } from './BrowserFlow';

/** Calls `onReturn` when the browser returns from the flow `name`, also when that launches the app. */
export function useBrowserFlowReturn<Provider extends string>(
  name: string,
  onReturn: (outcome: FlowOutcome<Provider>) => void,
): void {
  const device = useDevice();
  const handleReturn = useEffectEvent(onReturn);

  useEffect(() => {
    const flow = new BrowserFlow<Provider>(name, device);
    const reportError = (error: unknown): void => device.crashReporter.reportError(error);
    async function handleUrl(url: string | null): Promise<void> {
      const outcome = await flow.consumeUrl(url ?? '');
      if (outcome) {
        handleReturn(outcome);
      }
    }
    device.links.getInitialUrl().then(handleUrl).catch(reportError);
    return device.links.subscribe(url => void handleUrl(url).catch(reportError));
  }, [name, device]);
}
