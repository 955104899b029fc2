import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { useTranslation } from '@shared/i18n/useTranslation';

const ROOT_KEY = 'bots';
// No event updates bots, so each visit fetches them.
const FETCH_ON_VISIT = { staleTime: 0 };

export function useOwnBots(): UseQueryResult<Schemas['OwnBotList']> {
  const { http } = useAccountScope();
  return useQuery({
    ...FETCH_ON_VISIT,
    queryKey: [ROOT_KEY, 'own'],
    queryFn: () => http('get', '/bots', {}),
  });
}

export function useOwnBot(botId: string): UseQueryResult<Schemas['OwnBot']> {
  const { http } = useAccountScope();
  return useQuery({
    ...FETCH_ON_VISIT,
    queryKey: [ROOT_KEY, 'own', botId],
    queryFn: () => http('get', '/bots/{botId}', { path: { botId } }),
  });
}

export function useBotDirectory(search = ''): UseQueryResult<Schemas['BotList']> {
  const { http } = useAccountScope();
  const { i18n } = useTranslation();
  return useQuery({
    ...FETCH_ON_VISIT,
    queryKey: [ROOT_KEY, 'directory', i18n.language, search],
    queryFn: () => http('get', '/bot-directory', { query: { search: search || undefined } }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useInstallations(serverId: string): UseQueryResult<Schemas['BotInstallationList']> {
  const { http } = useAccountScope();
  return useQuery({
    ...FETCH_ON_VISIT,
    queryKey: [ROOT_KEY, 'installations', serverId],
    queryFn: () => http('get', '/servers/{serverId}/bots', { path: { serverId } }),
  });
}

export function useConsent(serverId: string, botId: string): UseQueryResult<Schemas['BotConsent']> {
  const { http } = useAccountScope();
  return useQuery({
    queryKey: ['bot-consent', serverId, botId],
    queryFn: () => http('get', '/servers/{serverId}/bots/{botId}', { path: { serverId, botId } }),
    gcTime: 0,
  });
}

/** Returns a function that refetches the bots on screen after a change. */
export function useRefreshBots(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [ROOT_KEY] });
}
