import type { TFunction } from 'i18next';
import type { Schemas } from '@shared/api/types';

export function isInstallable({ bot, publishedVersion }: Schemas['OwnBot']): boolean {
  return bot.kind === 'code' || publishedVersion !== undefined;
}

export function describeOwnBot(t: TFunction, ownBot: Schemas['OwnBot']): string {
  const { bot, isPublic } = ownBot;
  return [
    t(`bots.kinds.${bot.kind}`),
    isInstallable(ownBot) ? t('bots.serverCount', { count: bot.serverCount }) : t('bots.draft'),
    isPublic && t('bots.public'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeOrigin(t: TFunction, { owner, serverCount }: Schemas['Bot']): string {
  return [
    t('bots.author', { name: owner?.username ?? t('common.appName') }),
    serverCount > 0 && t('bots.serverCount', { count: serverCount }),
  ]
    .filter(Boolean)
    .join(' · ');
}
