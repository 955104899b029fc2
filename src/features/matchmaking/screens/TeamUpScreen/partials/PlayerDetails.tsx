import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';
import { limits } from '@shared/api/limits';
import type { Schemas } from '@shared/api/types';
import { ErrorText } from '@shared/components/ErrorText';
import { Icon } from '@shared/components/Icon';
import { ListGroup } from '@shared/components/ListGroup';
import { ListRow } from '@shared/components/ListRow';
import { OptionSheet } from '@shared/components/OptionSheet';
import { inputColorProps, inputTextStyle } from '@shared/components/TextField';
import { useTranslation } from '@shared/i18n/useTranslation';

const REGIONS: readonly (Schemas['Region'] | undefined)[] = [
  undefined,
  'north_america_east',
  'north_america_west',
  'south_america',
  'europe_west',
  'europe_east',
  'middle_east',
  'africa',
  'south_asia',
  'southeast_asia',
  'east_asia',
  'oceania',
];

interface PlayerDetailsProps {
  choice: Schemas['QueueChoice'];
  isNameTooLong: boolean;
  onChange: (change: Partial<Schemas['QueueChoice']>) => void;
}

export function PlayerDetails({
  choice,
  isNameTooLong,
  onChange,
}: PlayerDetailsProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  const getRegionName = (region: Schemas['Region'] | undefined): string =>
    t(`regions.${region ?? 'any'}`);

  return (
    <View className="mt-4 gap-2">
      <ListGroup>
        <ListRow
          icon="earth"
          label={t('teamUp.region')}
          value={getRegionName(choice.region)}
          onPress={() => setIsChoosingRegion(true)}
        />
        <View className="min-h-[50px] flex-row items-center gap-3 px-4">
          <Icon name="badge-account-horizontal-outline" />
          <TextInput
            {...inputColorProps}
            aria-label={t('teamUp.playerName')}
            placeholder={t('teamUp.playerNamePlaceholder')}
            value={choice.playerName}
            onChangeText={playerName => onChange({ playerName })}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
            className="min-w-0 flex-1 self-stretch p-0"
            style={inputTextStyle}
          />
        </View>
      </ListGroup>
      {isNameTooLong && (
        <ErrorText>{t('errors.invalid_player_name', { limit: limits.playerNameLength })}</ErrorText>
      )}
      {isChoosingRegion && (
        <OptionSheet
          title={t('teamUp.region')}
          options={REGIONS.map(value => ({ value, label: getRegionName(value) }))}
          value={choice.region}
          onSelect={region => onChange({ region })}
          onClose={() => setIsChoosingRegion(false)}
        />
      )}
    </View>
  );
}
