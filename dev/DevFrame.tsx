import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { App } from '@/App';
import { Overline, Text } from '@/components/ui';
import type { Services } from '@/services/types';
import { ColorsContext, radius, space, useSystemColors } from '@/theme';

import { SCENARIOS } from './scenarios';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const SIDEBAR_WIDTH = 240;
const MAX_PHONE_WIDTH = 520;

/** In a wide window, centres the app at phone size beside links to the sample scenarios. */
export function DevFrame({ services }: { services: Services }): ReactElement {
  const colors = useSystemColors();
  const { width } = useWindowDimensions();

  return (
    <View style={[styles.window, { backgroundColor: colors.sleepFill }]}>
      <View style={width > MAX_PHONE_WIDTH ? styles.phone : styles.fullWindow}>
        <App services={services} />
      </View>
      {width > PHONE_WIDTH + 2 * (SIDEBAR_WIDTH + space.x8) && (
        <ColorsContext value={colors}>
          <View role="navigation" style={[styles.sidebar, { backgroundColor: colors.surface }]}>
            <Overline>Sample scenarios</Overline>
            {Object.entries(SCENARIOS).map(([title, queryString]) => (
              <a key={title} href={`/?${queryString}`} style={{ textDecoration: 'none' }}>
                <Text color="primary">{title}</Text>
              </a>
            ))}
          </View>
        </ColorsContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  fullWindow: { flex: 1, width: '100%' },
  phone: {
    flex: 1,
    width: PHONE_WIDTH,
    maxHeight: PHONE_HEIGHT,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  sidebar: {
    position: 'absolute',
    left: '50%',
    width: SIDEBAR_WIDTH,
    gap: space.x3,
    marginLeft: PHONE_WIDTH / 2 + space.x6,
    padding: space.x4,
    borderRadius: radius.card,
  },
});
