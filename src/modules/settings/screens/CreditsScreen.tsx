import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/Screen';
import { BackHeader, Icon, List, ListRow, SectionHeader, Text } from '@/components/ui';
import { t } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';
import { space } from '@/theme';
import licenses from '@assets/data/licenses.json';

const DATA_SOURCES = ['places', 'boundaries', 'rules'] as const;

function LicenseRow({ name, license, text }: (typeof licenses)[number]): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text === '') return <ListRow title={name} detail={license} />;
  return (
    <>
      <ListRow
        title={name}
        detail={license}
        aria-expanded={isExpanded}
        accessory={<Icon glyph={isExpanded ? ChevronUp : ChevronDown} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text variant="caption" color="textSecondary" style={styles.licenseText}>
          {text}
        </Text>
      )}
    </>
  );
}

export function CreditsScreen({ navigation }: RootScreenProps<'Credits'>): ReactElement {
  return (
    <Screen
      header={
        <BackHeader
          title={t('credits.title')}
          backTitle={t('settings.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <SectionHeader isOutsideCard title={t('credits.data')} />
      <List>
        {DATA_SOURCES.map((source) => (
          <ListRow
            key={source}
            title={t(`credits.${source}`)}
            detail={t(`credits.${source}Detail`)}
          />
        ))}
      </List>
      <SectionHeader isOutsideCard title={t('credits.software')} />
      <List>
        {licenses.map((entry) => (
          <LicenseRow key={entry.name} {...entry} />
        ))}
      </List>
    </Screen>
  );
}

const styles = StyleSheet.create({ licenseText: { marginBottom: space.x3 } });
