import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { useTranslation } from '@shared/i18n/useTranslation';

const STEPS = ['link', 'preview', 'import'] as const;

export function ImportStep({
  step,
  children,
}: {
  step: (typeof STEPS)[number];
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen surface="backdrop">
      <ScreenHeader title={t('serverImport.title')} subtitle={t(`serverImport.steps.${step}`)} />
      <View aria-hidden className="flex-row gap-1.5 px-4 pb-3">
        {STEPS.map((name, index) => (
          <View
            key={name}
            className={clsx(
              'h-1 flex-1 rounded-pill',
              index <= STEPS.indexOf(step) ? 'bg-primary' : 'bg-surface4',
            )}
          />
        ))}
      </View>
      <OfflineBanner />
      {children}
    </Screen>
  );
}
