import { useGetSample } from '@portfolio-brief/api-client';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectivityBanner, useQueryError } from '~/api';
import { BriefCard } from '~/briefs';
import { useAppNavigation } from '~/navigation';
import { MiniPlayer } from '~/player';
import { useLanguage } from '~/preferences';
import { CurrencyToggle } from '~/profile';
import { Banner, Button, Footer, BrandMark, Screen, Text } from '~/ui';

import { HoldingList } from './holding-list';
import { LIVE_QUERY_OPTIONS, useCachedAt } from './live-query';
import { PortfolioPlaceholder } from './portfolio-placeholder';
import { PortfolioSummary } from './portfolio-summary';

export function SampleHomeScreen() {
  const { t } = useTranslation(['portfolio', 'common']);
  const navigation = useAppNavigation();
  const sampleQuery = useGetSample({ language: useLanguage() }, { query: LIVE_QUERY_OPTIONS });
  const error = useQueryError(sampleQuery);
  const cachedAt = useCachedAt(sampleQuery);
  const sample = sampleQuery.data;

  return (
    <Screen>
      <View className="flex-row items-center gap-2 px-4 py-2">
        <BrandMark size={30} />
        <Text role="heading" variant="heading" className="flex-1">
          {t('common:appName')}
        </Text>
        <CurrencyToggle />
      </View>
      {sample === undefined ? (
        <PortfolioPlaceholder error={error} onRetry={sampleQuery.refetch} />
      ) : (
        <HoldingList portfolio={sample.portfolio} onRefresh={sampleQuery.refetch}>
          <Banner icon={Info} title={t('sample.title')} message={t('sample.message')} />
          <ConnectivityBanner />
          <PortfolioSummary
            portfolio={sample.portfolio}
            history={sample.history}
            cachedAt={cachedAt}
          />
          {sample.brief && <BriefCard brief={sample.brief} />}
        </HoldingList>
      )}
      <MiniPlayer />
      <Footer>
        <Button label={t('sample.signIn')} onPress={() => navigation.navigate('SignIn')} />
      </Footer>
    </Screen>
  );
}
