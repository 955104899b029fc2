import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useDevice } from '@shared/device/DeviceContext';
import type { AudioRoute } from '@shared/device/Telephony';
import { useFloatingBarOffset } from '@shared/hooks/useFloatingBarInset';
import { useTranslation } from '@shared/i18n/useTranslation';
import { maxBarFontScale, shadows } from '@shared/theme/tokens';
import { useAudioRoutes } from '../hooks/useAudioRoutes';
import { useVoiceSession } from '../hooks/useVoice';
import { type ToggleControl, useDeafenControl, useMuteControl } from '../hooks/useVoiceControls';

const routeIcons: Record<AudioRoute, IconName> = {
  speaker: 'volume-high',
  earpiece: 'phone-in-talk',
  wiredHeadset: 'headset',
  bluetooth: 'bluetooth-audio',
};

interface CallControlsProps {
  leaveLabel?: string;
  /** `ControlButton`s that take the place of Deafen. */
  children?: ReactNode;
}

export function CallControls({ leaveLabel, children }: CallControlsProps): ReactElement {
  const { t } = useTranslation();
  const session = useVoiceSession();
  const { audioRouter } = useDevice();
  const { available, selected } = useAudioRoutes();
  const deafenControl = useDeafenControl();
  const nextRoute = available[(available.indexOf(selected) + 1) % available.length] ?? selected;

  return (
    <View
      className="mx-floatingInset flex-row rounded-sheet bg-surface2 px-1 py-3"
      style={{ marginBottom: useFloatingBarOffset(), boxShadow: shadows.floating }}
    >
      <ControlButton {...useMuteControl()} />
      {children ?? <ControlButton {...deafenControl} />}
      {nextRoute !== selected && (
        <ControlButton
          icon={routeIcons[selected]}
          label={t(`voice.routes.${selected}`)}
          hint={t('voice.switchRoute', { route: t(`voice.routes.${nextRoute}`) })}
          isActive={false}
          onPress={() => audioRouter.selectRoute(nextRoute)}
        />
      )}
      <ControlButton
        isDestructive
        icon="phone-hangup"
        label={leaveLabel ?? t('voice.leave')}
        isActive={false}
        onPress={() => session.leave()}
      />
    </View>
  );
}

interface ControlButtonProps extends ToggleControl {
  hint?: string;
  isDestructive?: boolean;
}

export function ControlButton({
  icon,
  label,
  hint,
  isActive,
  isDestructive,
  onPress,
}: ControlButtonProps): ReactElement {
  const toggleFill = isActive ? 'bg-primary' : 'bg-surface3';
  return (
    <Touchable accessibilityHint={hint} onPress={onPress} className="flex-1 items-center gap-1.5">
      <View
        className={clsx(
          'h-14 w-14 items-center justify-center rounded-pill',
          isDestructive ? 'bg-dangerFill' : toggleFill,
        )}
      >
        <Icon name={icon} size={26} color={isActive ? 'onPrimary' : 'text'} />
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxBarFontScale}
        className="max-w-full px-0.5 text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
