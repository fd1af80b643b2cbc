import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDevServices } from './createDevServices';
import { DevFrame } from './DevFrame';
import { parseParameters } from './parameters';

const services = createDevServices(parseParameters(window.location.search));

registerRootComponent(() => createElement(DevFrame, { services }));
