import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/Screen';
import { Button, Icon, List, ListRow, Row, Text } from '@/components/ui';
import { useActions, useAppState, useFormatter } from '@/hooks';
import { formatWithCountry, formatWorkHours, t } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';
import type { SetupDraft } from '@/store';
import { space } from '@/theme';

import { Hero } from '../components/Hero';

const STEPS: { name: keyof SetupDraft; icon: LucideIcon }[] = [
  { name: 'basePlace', icon: Briefcase },
  { name: 'currentPlace', icon: MapPin },
  { name: 'hours', icon: Clock },
];

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactElement {
  const { basePlace, currentPlace, hours } = useAppState((state) => state.setup);
  const { finishSetup } = useActions();
  const formatter = useFormatter();
  const summaries = {
    basePlace: basePlace && formatWithCountry(basePlace, 'name'),
    currentPlace: currentPlace && formatWithCountry(currentPlace, 'name'),
    hours: hours && formatWorkHours(hours, formatter),
  };

  function openStep(name: keyof SetupDraft): void {
    if (name === 'hours') navigation.navigate('SetupHours');
    else navigation.navigate('PlacePicker', { slot: name });
  }

  return (
    <Screen
      footer={
        <Button
          label={t('welcome.finish')}
          disabled={Object.values(summaries).includes(null)}
          onPress={finishSetup}
        />
      }
    >
      <Hero />
      <List>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`welcome.${name}`)}
            detail={summaries[name] ?? t(`welcome.${name}Hint`)}
            accessory={
              summaries[name] ? (
                <Icon glyph={CircleCheck} size="large" color="primary" />
              ) : undefined
            }
            onPress={() => openStep(name)}
          />
        ))}
      </List>
      <Row gap="x1" style={styles.privacy}>
        <Icon glyph={Lock} size="small" />
        <Text variant="axis" color="textSecondary">
          {t('welcome.privacy')}
        </Text>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacy: { justifyContent: 'center', marginTop: 'auto', marginBottom: -space.x3 },
});
