import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@shared/components/Button';
import { Screen } from '@shared/components/Screen';
import { DangerTile, StateView } from '@shared/components/StateView';
import { describeFailure } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { CallControls } from '../../components/CallControls';
import { VoiceNotice } from '../../components/VoiceNotice';
import { useVoiceSession, useVoiceState } from '../../hooks/useVoice';
import { NoiseSuppressionRow } from './partials/NoiseSuppressionRow';
import { PanelHeader } from './partials/PanelHeader';
import { ParticipantGrid } from './partials/ParticipantGrid';

export function VoicePanelScreen({ navigation }: ScreenProps<'VoicePanel'>): ReactElement {
  const { t } = useTranslation();
  const session = useVoiceSession();
  const target = useVoiceState(state => state.target);
  const failure = useVoiceState(state => state.failure);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!target && isFocused) {
      navigation.goBack();
    }
  }, [target, isFocused, navigation]);

  return (
    <Screen surface="backdrop">
      {target && <PanelHeader target={target} />}
      {target && failure && (
        <StateView
          illustration={
            <DangerTile icon={failure.code === 'voice_room_full' ? 'account-group' : 'phone-off'} />
          }
          title={t('voice.status.failed')}
          description={describeFailure(t, failure)}
          action={
            <Button
              isCompact
              icon="refresh"
              label={t('voice.rejoin')}
              onPress={() => session.join(target)}
            />
          }
        />
      )}
      {target && !failure && (
        <>
          <VoiceNotice />
          <ScrollView contentContainerClassName="gap-2 px-4 pb-4 pt-2">
            <ParticipantGrid />
            <NoiseSuppressionRow />
          </ScrollView>
          <CallControls />
        </>
      )}
    </Screen>
  );
}
