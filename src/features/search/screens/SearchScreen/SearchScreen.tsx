import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { EmptyState } from '@shared/components/EmptyState';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { SearchField } from '@shared/components/SearchField';
import { useSearchText } from '@shared/hooks/useSearchText';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { SearchResults } from './partials/SearchResults';

export function SearchScreen({ route: { params: scope } }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const { text, setText, search } = useSearchText();

  return (
    <Screen>
      <ScreenHeader>
        <View className="pe-2.5">
          <SearchField autoFocus label={t('search.title')} value={text} onChange={setText} />
        </View>
      </ScreenHeader>
      <OfflineBanner description={t('search.offlineBanner')} />
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
        {search === '' ? (
          <EmptyState
            icon="magnify"
            title={t('search.promptTitle')}
            description={t('serverId' in scope ? 'search.serverPrompt' : 'search.threadPrompt')}
          />
        ) : (
          <SearchResults key={search} scope={scope} search={search} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
