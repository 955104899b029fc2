import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/DeviceContext';
import { useAction } from '@shared/hooks/useAction';
import { useErrorToast } from '@shared/hooks/useErrorToast';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { BrowserFlow, type FlowOutcome } from '@shared/session/BrowserFlow';
import { useBrowserFlowReturn } from '@shared/session/useBrowserFlowReturn';
import { useRefetchLinkedAccounts } from './useLinkedAccounts';

type Provider = Schemas['LinkProvider'];

const FLOW_NAME = 'account-link';
const COMPLETION_KEY = ['account-link-completion'];

interface AccountLink {
  /** Opens the provider's consent page in the system browser. */
  connect: () => void;
  isConnecting: boolean;
  disconnect: () => Promise<void>;
}

export function useAccountLink(provider: Provider): AccountLink {
  const { http } = useAccountScope();
  const device = useDevice();
  const refetchLinkedAccounts = useRefetchLinkedAccounts();
  const path = { provider };

  const opening = useAction(async () => {
    const body = { returnUrl: device.browser.returnUrl };
    const flow = await http('post', '/me/linked-accounts/{provider}/authorization', { path, body });
    await new BrowserFlow<Provider>(FLOW_NAME, device).open(provider, flow);
  });
  const completionCount = useIsMutating({
    mutationKey: COMPLETION_KEY,
    predicate: ({ state }) => (state.variables as FlowOutcome<Provider>).provider === provider,
  });

  return {
    connect: () => opening.mutate(),
    isConnecting: opening.isPending || completionCount > 0,
    disconnect: () =>
      http('delete', '/me/linked-accounts/{provider}', { path }).then(refetchLinkedAccounts),
  };
}

/** Finishes a link when the browser returns. Mount it once, outside the screens. */
export function useAccountLinkCompletion(): void {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const refetchLinkedAccounts = useRefetchLinkedAccounts();

  const completion = useMutation({
    mutationKey: COMPLETION_KEY,
    mutationFn: async (outcome: FlowOutcome<Provider>) => {
      if ('error' in outcome) {
        throw outcome.error;
      }
      const path = { provider: outcome.provider };
      await http('put', '/me/linked-accounts/{provider}', { path, body: outcome.result });
      await refetchLinkedAccounts();
    },
    onSuccess: () => showToast(t('linkedAccounts.connected')),
    onError: useErrorToast(),
  });

  useBrowserFlowReturn<Provider>(FLOW_NAME, outcome => {
    navigation.navigate('LinkedAccounts', undefined, { pop: true });
    completion.mutate(outcome);
  });
}
