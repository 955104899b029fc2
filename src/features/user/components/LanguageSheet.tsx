import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@shared/components/Icon';
import { ListGroup } from '@shared/components/ListGroup';
import { Sheet } from '@shared/components/Sheet';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { type Locale, locales, nativeLanguageNames, useLocale } from '@shared/i18n/languages';

interface LanguageSheetProps {
  onSelect: (locale: Locale) => void;
  onClose: () => void;
}

export function LanguageSheet({ onSelect, onClose }: LanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  const [currentLocale] = useLocale();
  return (
    <Sheet onClose={onClose}>
      {close => (
        <>
          <Text role="heading" variant="titleLarge" className="px-1">
            {t('language.label')}
          </Text>
          <ListGroup isNested>
            {locales.map(locale => (
              <Touchable
                key={locale}
                role="radio"
                aria-checked={locale === currentLocale}
                onPress={() => {
                  onSelect(locale);
                  close();
                }}
                className="min-h-[50px] flex-row items-center justify-between px-4"
              >
                <Text variant="label">{nativeLanguageNames[locale]}</Text>
                {locale === currentLocale && <Icon name="check-circle" color="primary" />}
              </Touchable>
            ))}
          </ListGroup>
        </>
      )}
    </Sheet>
  );
}
