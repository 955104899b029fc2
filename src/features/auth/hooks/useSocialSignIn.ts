import { useMutation } from '@tanstack/react-query';
import { useDevice } from '@shared/device/DeviceContext';
import { BrowserFlow, type FlowOutcome } from '@shared/session/BrowserFlow';
import { useSession } from '@shared/session/SessionContext';
import { useBrowserFlowReturn } from '@shared/session/useBrowserFlowReturn';
import { useSignIn } from './useSignIn';

const FLOW_NAME = 'sign-in';

interface SocialSignIn {
  start: (providerId: string) => void;
  /** The provider whose request is in flight. Undefined while the browser is open. */
  pendingProviderId: string | undefined;
  error: Error | null;
}

export function useSocialSignIn(): SocialSignIn {
  const { anonymousHttp } = useSession();
  const device = useDevice();
  const { signIn } = useSignIn();

  const completion = useMutation({
    mutationFn: (outcome: FlowOutcome<string>) =>
      'error' in outcome ? Promise.reject(outcome.error) : signIn(outcome.result),
  });
  const opening = useMutation({
    mutationFn: async (providerId: string) => {
      const body = { providerId, returnUrl: device.browser.returnUrl };
      const flow = await anonymousHttp('post', '/auth/social', { body });
      await new BrowserFlow(FLOW_NAME, device).open(providerId, flow);
    },
    onMutate: () => completion.reset(),
  });
  useBrowserFlowReturn(FLOW_NAME, completion.mutate);

  const completingProviderId = completion.isPending ? completion.variables.provider : undefined;
  return {
    start: opening.mutate,
    pendingProviderId: opening.isPending ? opening.variables : completingProviderId,
    error: completion.error ?? opening.error,
  };
}
