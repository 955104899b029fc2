import type { i18n as I18n, TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation as useI18next } from 'react-i18next';
import { createRequiredContext } from '@shared/utils/createRequiredContext';

const [TranslationContext, useTranslation] = createRequiredContext<{ t: TFunction; i18n: I18n }>(
  'TranslationContext',
);

export { useTranslation };

/**
 * Shares one result of react-i18next's hook. That hook copies the i18next instance and subscribes
 * to it for each component that mounts, which is too slow for the rows of a list.
 */
export function TranslationProvider({
  i18n,
  children,
}: {
  i18n: I18n;
  children: ReactNode;
}): ReactElement {
  const translation = useI18next(undefined, { i18n });
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}
