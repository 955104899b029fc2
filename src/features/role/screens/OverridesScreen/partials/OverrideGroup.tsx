import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { ListGroup } from '@shared/components/ListGroup';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useTranslation } from '@shared/i18n/useTranslation';
import { getOverrideState, type OverrideState, setOverrideState } from '../../../overrideDrafts';
import type { PermissionGroup } from '../../../permissionGroups';

const STATES: readonly OverrideState[] = ['deny', 'inherit', 'allow'];

const appearances = {
  deny: { icon: 'close-thick', fill: 'bg-dangerFill', content: 'onDangerFill', caption: 'danger' },
  inherit: { icon: 'slash-forward', fill: 'bg-surface4', content: 'text', caption: 'textTertiary' },
  allow: { icon: 'check-bold', fill: 'bg-primary', content: 'onPrimary', caption: 'primary' },
} as const;

interface OverrideGroupProps {
  group: PermissionGroup;
  override: Schemas['Override'];
  /** The user changes only the permissions that they hold. */
  heldPermissions: readonly Schemas['Permission'][];
  onChange: (override: Schemas['Override']) => void;
}

export function OverrideGroup({
  group,
  override,
  heldPermissions,
  onChange,
}: OverrideGroupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View className="flex-row items-end ps-1 pe-2.5">
        <Text role="heading" variant="overline" color="textTertiary" className="flex-1">
          {t(`permissionGroups.${group.name}`)}
        </Text>
        {STATES.map(state => (
          <Text
            key={state}
            aria-hidden
            variant="caption"
            color="textTertiary"
            numberOfLines={1}
            adjustsFontSizeToFit
            allowFontScaling={false}
            className="w-touch text-center"
          >
            {t(`overrides.states.${state}`)}
          </Text>
        ))}
      </View>
      <ListGroup>
        {group.permissions.map(permission => {
          const state = getOverrideState(override, permission);
          const label = t(`permissions.${permission}`);
          const inheritedResult = override.inherited.includes(permission)
            ? 'inheritAllow'
            : 'inheritDeny';
          return (
            <View key={permission} className="flex-row items-center gap-2 py-1.5 ps-4 pe-2">
              <View className="flex-1">
                <Text variant="label">{label}</Text>
                <Text variant="caption" color={appearances[state].caption}>
                  {t(`overrides.results.${state === 'inherit' ? inheritedResult : state}`)}
                </Text>
              </View>
              <PermissionControl
                label={label}
                value={state}
                isDisabled={!override.isManageable || !heldPermissions.includes(permission)}
                onChange={value => onChange(setOverrideState(override, permission, value))}
              />
            </View>
          );
        })}
      </ListGroup>
    </View>
  );
}

interface PermissionControlProps {
  label: string;
  value: OverrideState;
  isDisabled: boolean;
  onChange: (value: OverrideState) => void;
}

function PermissionControl({
  label,
  value,
  isDisabled,
  onChange,
}: PermissionControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row rounded-input bg-background', isDisabled && 'opacity-40')}
    >
      {STATES.map(state => {
        const { icon, fill, content } = appearances[state];
        const isChecked = state === value;
        return (
          <Touchable
            key={state}
            role="radio"
            aria-label={`${label}: ${t(`overrides.states.${state}`)}`}
            aria-checked={isChecked}
            disabled={isDisabled}
            onPress={() => onChange(state)}
            className="h-touch w-touch p-[3px]"
          >
            <View
              className={clsx(
                'flex-1 items-center justify-center rounded-control',
                isChecked && fill,
              )}
            >
              <Icon name={icon} size={18} color={isChecked ? content : 'textTertiary'} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
