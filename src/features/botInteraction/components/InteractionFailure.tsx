import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isTransientFailure } from '@shared/api/RequestError';
import { ErrorText } from '@shared/components/ErrorText';
import { TextButton } from '@shared/components/TextButton';
import { describeFailure } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useInteractionTracker } from '../hooks/useInteraction';
import type { Interaction } from '../services/InteractionTracker';

/** Says why `interaction` did not succeed, with Retry when that can help. */
export function InteractionFailure({ interaction }: { interaction: Interaction }): ReactElement {
  const { t } = useTranslation();
  const tracker = useInteractionTracker();
  const { failure } = interaction;
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <ErrorText>
          {failure ? describeFailure(t, failure) : t('botInteraction.unanswered')}
        </ErrorText>
      </View>
      {(!failure || isTransientFailure(failure)) && (
        <TextButton
          label={t('common.retry')}
          onPress={() => void tracker.retryInteraction(interaction)}
        />
      )}
    </View>
  );
}
