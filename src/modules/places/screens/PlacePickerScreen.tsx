import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useCallback, useRef, type ReactElement } from 'react';
import {
  ActivityIndicator,
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  type ScrollView,
  type TextInput,
} from 'react-native';

import { Screen } from '@/components/Screen';
import { Button, Header, List, ListRow } from '@/components/ui';
import { useActions, useAppState } from '@/hooks';
import { t } from '@/i18n';
import type { Place } from '@/lib/place';
import type { RootScreenProps } from '@/navigation/routes';
import { useColors } from '@/theme';

import { LookupChoice, LookupFailureNotice } from '../components/LookupOutcome';
import { PlaceList } from '../components/PlaceList';
import { SearchFeedback } from '../components/SearchFeedback';
import { SearchField } from '../components/SearchField';
import { useLocationLookup } from '../hooks/useLocationLookup';
import { usePlaceSearch } from '../hooks/usePlaceSearch';

export function PlacePickerScreen({
  navigation,
  route,
}: RootScreenProps<'PlacePicker'>): ReactElement {
  const { slot } = route.params;
  const colors = useColors();
  const { choosePlace } = useActions();
  const recentPlaces = useAppState((state) => state.recentPlaces);
  const inputRef = useRef<TextInput>(null);
  const scrollRef = useRef<ScrollView>(null);

  const handleChoose = useCallback(
    async (place: Place) => {
      // After a double tap or Cancel, the picker has already closed.
      if ((await choosePlace(slot, place)) && navigation.isFocused()) navigation.goBack();
    },
    [choosePlace, navigation, slot],
  );
  const search = usePlaceSearch();
  const lookup = useLocationLookup(handleChoose);
  const isLocating = lookup.state.kind === 'locating';
  const showsTip = recentPlaces.length === 0 && lookup.state.kind === 'idle';

  function handleChangeText(text: string): void {
    lookup.cancelLookup();
    search.setText(text);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function handleUseLocation(): void {
    Keyboard.dismiss();
    lookup.startDeviceLookup();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen
        scrollRef={scrollRef}
        header={
          <Header isModal title={t(`picker.${slot}`)}>
            <Button variant="link" label={t('app.cancel')} onPress={navigation.goBack} />
          </Header>
        }
        pinned={
          <SearchField
            text={search.text}
            status={search.status}
            onChangeText={handleChangeText}
            inputRef={inputRef}
          />
        }
      >
        <List>
          <ListRow
            icon={LocateFixed}
            title={t('location.use')}
            detail={t(isLocating ? 'location.locating' : 'location.useHint')}
            aria-busy={isLocating}
            accessory={isLocating && <ActivityIndicator aria-hidden color={colors.primary} />}
            onPress={handleUseLocation}
          />
        </List>
        {lookup.state.kind === 'failure' && (
          <LookupFailureNotice
            reason={lookup.state.reason}
            onApproximate={lookup.startApproximateLookup}
            onSearch={search.status === 'offline' ? undefined : () => inputRef.current?.focus()}
          />
        )}
        {lookup.state.kind === 'found' && (
          <LookupChoice places={lookup.state.places} onChoose={handleChoose} />
        )}
        <SearchFeedback search={search} tip={showsTip ? t(`picker.${slot}Tip`) : null} />
        <PlaceList kind="results" places={search.places} slot={slot} onChoose={handleChoose} />
        <PlaceList kind="recent" places={recentPlaces} slot={slot} onChoose={handleChoose} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
