import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useRefreshBots } from '@features/bot';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/DeviceContext';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import { describeProblem } from '../flow/describeNode';
import { getDraftKey } from './useDraft';
import { useFlowEditor } from './useFlowEditor';

/** Returns a function that saves the draft and reports whether it is valid, or shows why not. */
export function useValidateFlow(): () => Promise<boolean> {
  const { t } = useTranslation();
  const device = useDevice();
  const showToast = useToast();
  const { saveFlow, selectNode } = useFlowEditor();
  return async () => {
    const [problem] = (await saveFlow()).problems;
    if (!problem) {
      return true;
    }
    device.triggerHaptic('error');
    showToast(problem.blockId ? t('errors.flow_invalid') : describeProblem(t, problem), 'error');
    if (problem.blockId) {
      selectNode(problem.blockId);
    }
    return false;
  };
}

interface Publishing {
  publishFlow: () => void;
  isPending: boolean;
  publication?: Schemas['FlowPublication'];
  clearPublication: () => void;
}

export function usePublish(): Publishing {
  const { http } = useAccountScope();
  const queryClient = useQueryClient();
  const device = useDevice();
  const refreshBots = useRefreshBots();
  const validateFlow = useValidateFlow();
  const { botId, flow } = useFlowEditor();
  const [publication, setPublication] = useState<Schemas['FlowPublication']>();
  const action = useAction(async () => {
    if (await validateFlow()) {
      const result = await http('post', '/bots/{botId}/flow/versions', {
        path: { botId },
        body: flow,
      });
      await Promise.all([
        queryClient.invalidateQueries({ queryKey: getDraftKey(botId) }),
        refreshBots(),
      ]);
      device.triggerHaptic('success');
      setPublication(result);
    }
  });
  return {
    publishFlow: () => action.mutate(),
    isPending: action.isPending,
    publication,
    clearPublication: () => setPublication(undefined),
  };
}
