import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { describeFailure } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';
import { NodeIcon } from './NodeIcon';

interface StepRowProps {
  step: Schemas['FlowStep'];
  detail?: string;
  /** What the step would send. */
  children?: ReactNode;
}

/** One block of a run or of a test, with its outcome. */
export function StepRow({ step, detail, children }: StepRowProps): ReactElement {
  const { t } = useTranslation();
  const { type, isMet, errorCode } = step;
  return (
    <View className="gap-2">
      <View accessible className="flex-row gap-2.5">
        <NodeIcon type={type} size={28} />
        <View className="flex-1 pt-1">
          <Text variant="label">{t(`builder.nodes.${type}.title`)}</Text>
          {Boolean(detail) && <Text color="textSecondary">{detail}</Text>}
          {errorCode && (
            <Text variant="bodySmall" color="danger">
              {describeFailure(t, { code: errorCode })}
            </Text>
          )}
        </View>
        <View className="pt-1">
          {isMet === undefined ? (
            <Icon
              name={errorCode ? 'alert-circle' : 'check'}
              size={20}
              color={errorCode ? 'danger' : 'primary'}
            />
          ) : (
            <Text variant="labelStrong" color="primary">
              {t(isMet ? 'builder.branches.then' : 'builder.branches.else')}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}
