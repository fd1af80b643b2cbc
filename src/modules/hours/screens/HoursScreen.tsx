import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Screen } from '@/components/Screen';
import { Button, Header, List, Pill, Row, SwitchRow } from '@/components/ui';
import { useActions, useAppState, useFormatter } from '@/hooks';
import { t } from '@/i18n';
import { isValidHours } from '@/lib/schedule';
import { selectHasUnsavedHours, selectHoursDraft } from '@/store';
import { space } from '@/theme';

import { AwakeCard } from '../components/AwakeCard';
import { PreviewCard } from '../components/PreviewCard';
import { WorkCard } from '../components/WorkCard';
import { useHoursPreview } from '../hooks/useHoursPreview';

/** The Hours tab, and the third step of the first run. Save and Cancel both go back. */
export function HoursScreen(): ReactElement {
  const navigation = useNavigation();
  const { editHours, discardHoursEdits, saveHours } = useActions();
  const draft = useAppState(selectHoursDraft);
  const isUnsaved = useAppState(selectHasUnsavedHours);
  const isSetup = useAppState((state) => state.schedule === null);
  const formatter = useFormatter(draft.use24h);
  const preview = useHoursPreview(draft, formatter);
  const [showsErrors, setShowsErrors] = useState(false);
  const scrollRef = useRef<ScrollView>(null);

  function closeEditor(): void {
    setShowsErrors(false);
    if (navigation.isFocused()) navigation.goBack();
  }

  function handleCancel(): void {
    discardHoursEdits();
    closeEditor();
  }

  async function handleSave(): Promise<void> {
    if (!isValidHours(draft)) {
      setShowsErrors(true);
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    } else if (await saveHours()) {
      closeEditor();
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <Header isModal={isSetup} title={t(isSetup ? 'hours.setupTitle' : 'hours.title')}>
          <View style={styles.status}>
            <Pill tone="neutral" label={isUnsaved && !isSetup ? t('hours.unsaved') : null} />
          </View>
        </Header>
      }
      footer={
        <Row>
          <Button fill variant="secondary" label={t('app.cancel')} onPress={handleCancel} />
          <Button fill label={t('hours.save')} onPress={handleSave} />
        </Row>
      }
    >
      <PreviewCard preview={preview} />
      <WorkCard draft={draft} preview={preview} formatter={formatter} showsErrors={showsErrors} />
      <AwakeCard preview={preview} formatter={formatter} />
      <List>
        <SwitchRow
          title={t('hours.use24h')}
          value={draft.use24h}
          onChange={(use24h) => editHours({ use24h })}
        />
      </List>
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { marginRight: space.x2 } });
