import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Hint } from '@shared/components/Hint';
import { ListGroup } from '@shared/components/ListGroup';
import { MenuRow } from '@shared/components/MenuRow';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';
import { reasonIcons } from '../reasonIcons';

const REASONS = Object.keys(reasonIcons) as Schemas['ReportReason'][];

interface ReportReasonStepProps {
  title: string;
  onSelect: (reason: Schemas['ReportReason']) => void;
}

export function ReportReasonStep({ title, onSelect }: ReportReasonStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="gap-1 px-1 pb-1">
        <Text role="heading" variant="titleLarge">
          {title}
        </Text>
        <Text color="textSecondary">{t('report.question')}</Text>
      </View>
      <ListGroup isNested>
        {REASONS.map(reason => (
          <MenuRow
            key={reason}
            icon={reasonIcons[reason]}
            label={t(`report.reasons.${reason}`)}
            description={t(`report.reasonExamples.${reason}`)}
            onPress={() => onSelect(reason)}
          />
        ))}
      </ListGroup>
      <Hint icon="incognito">{t('report.anonymous')}</Hint>
    </>
  );
}
