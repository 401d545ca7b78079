import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '~/navigation';
import { Divider, Icon, IconTile, ListRow, SectionHeader } from '~/ui';

export function BulkAddOptions() {
  const { t } = useTranslation('holdings');
  const navigation = useAppNavigation();
  const chevron = <Icon icon={ChevronRight} tone="secondary" />;

  return (
    <View>
      <SectionHeader title={t('add.manyAtOnce')} />
      <ListRow
        leading={<IconTile icon={Link} />}
        title={t('add.connect')}
        subtitle={t('add.connectCaption')}
        trailing={chevron}
        onPress={() => navigation.navigate('ConnectBrokerage')}
      />
      <Divider />
      <ListRow
        leading={<IconTile icon={FileUp} />}
        title={t('add.import')}
        subtitle={t('add.importCaption')}
        trailing={chevron}
        onPress={() => navigation.navigate('ImportHoldings')}
      />
    </View>
  );
}
