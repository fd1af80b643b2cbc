import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Row accessible role="alert">
      <Icon glyph={CircleAlert} size="small" color="error" />
      <Text variant="captionStrong" color="error">
        {message}
      </Text>
    </Row>
  );
}
