import ChartPie from 'lucide-react-native/icons/chart-pie';
import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { OfflineNotice, useIsOffline } from '~/api';
import { ConnectionNotices } from '~/brokerage';
import { PopularTickers } from '~/holdings';
import { useAppNavigation } from '~/navigation';
import { Button, EmptyState, LargeHeader, Screen, ScreenScrollView } from '~/ui';

export function EmptyHome({ onRefresh }: { onRefresh: () => Promise<unknown> }) {
  const { t } = useTranslation('portfolio');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();

  return (
    <Screen>
      <LargeHeader title={t('title')} />
      <ScreenScrollView onRefresh={onRefresh}>
        <OfflineNotice />
        <ConnectionNotices />
        <EmptyState icon={ChartPie} title={t('empty.title')} message={t('empty.message')}>
          <Button
            icon={Plus}
            label={t('empty.add')}
            disabled={isOffline}
            onPress={() => navigation.navigate('AddHolding')}
          />
          <Button
            variant="secondary"
            icon={Link}
            label={t('empty.connect')}
            disabled={isOffline}
            onPress={() => navigation.navigate('ConnectBrokerage')}
          />
          <Button
            variant="text"
            icon={FileUp}
            label={t('empty.import')}
            disabled={isOffline}
            onPress={() => navigation.navigate('ImportHoldings')}
          />
        </EmptyState>
        <PopularTickers />
      </ScreenScrollView>
    </Screen>
  );
}
