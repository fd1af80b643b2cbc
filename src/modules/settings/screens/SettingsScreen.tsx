import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import {
  BackHeader,
  Caption,
  ConfirmButton,
  List,
  ListRow,
  SectionHeader,
  SwitchRow,
} from '@/components/ui';
import { useActions, useSchedule, useServices } from '@/hooks';
import { joinText, t } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { showSeconds } = useSchedule();
  const { setShowSeconds, deleteAllData } = useActions();
  const { appVersion, ipLocator, zoneRules } = useServices();

  return (
    <Screen
      header={
        <BackHeader
          title={t('settings.title')}
          backTitle={t('today.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <List>
        <SwitchRow
          icon={Timer}
          title={t('settings.showSeconds')}
          value={showSeconds}
          onChange={setShowSeconds}
        />
      </List>
      <SectionHeader isOutsideCard title={t('settings.about')} />
      <List>
        <ListRow
          icon={ShieldCheck}
          title={t('settings.privacy')}
          detail={t('settings.privacyDetail')}
        />
        <ListRow
          icon={Send}
          title={t('settings.sharing')}
          detail={joinText(
            [t('settings.sharingGeocoder'), t(`settings.${ipLocator.method}Sharing`)],
            ' ',
          )}
        />
        <ListRow
          icon={Globe}
          title={t('settings.zoneRules')}
          detail={t(`settings.${zoneRules.source}Rules`, { edition: zoneRules.bundledEdition })}
        />
        <ListRow
          icon={FileText}
          title={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </List>
      <ConfirmButton
        label={t('settings.deleteAll')}
        question={t('settings.deleteConfirm')}
        consequence={t('settings.deleteConfirmDetail')}
        confirmLabel={t('settings.delete')}
        onConfirm={deleteAllData}
      />
      <Caption isCentered>{t('settings.version', { version: appVersion })}</Caption>
    </Screen>
  );
}
