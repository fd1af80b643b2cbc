import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';

import { createDevServices } from './createDevServices';
import { DevFrame } from './DevFrame';
import { parseParameters } from './parameters';

// The default on a phone. In a browser, it hides the inactive tabs from the keyboard too.
enableScreens();

const services = createDevServices(parseParameters(window.location.search));

registerRootComponent(() => createElement(DevFrame, { services }));
