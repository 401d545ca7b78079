import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineNotice, useIsOffline } from '~/api';
import { Icon, IconButton, ScreenScrollView, TextField } from '~/ui';

import { BulkAddOptions } from './bulk-add-options';
import { PopularTickers } from './popular-tickers';
import { SearchResults } from './search-results';

const MAX_QUERY_LENGTH = 100;

export function InstrumentSearch() {
  const { t } = useTranslation('holdings');
  const isOffline = useIsOffline();
  const [text, setText] = useState('');
  const trimmedText = text.trim();
  const clearButton = (
    <IconButton
      variant="plain"
      icon={CircleX}
      label={t('search.clear')}
      onPress={() => setText('')}
    />
  );

  return (
    <>
      <View className="px-4 pb-2">
        <TextField
          isLabelHidden
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
          leading={<Icon icon={Search} tone="secondary" />}
          trailing={text === '' ? undefined : clearButton}
        />
      </View>
      <ScreenScrollView>
        <OfflineNotice />
        {trimmedText === '' ? <PopularTickers /> : <SearchResults text={trimmedText} />}
        {trimmedText === '' && !isOffline && <BulkAddOptions />}
      </ScreenScrollView>
    </>
  );
}
