import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { t } from '@/i18n';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  question: string;
  consequence: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** A destructive button that asks for confirmation in a sheet. */
export function ConfirmButton({
  label,
  question,
  consequence,
  confirmLabel,
  onConfirm,
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  function handleConfirm(): void {
    closeSheet();
    onConfirm();
  }

  return (
    <>
      <Button variant="destructive" icon={Trash} label={label} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        label={question}
        onClose={closeSheet}
        footer={
          <Row>
            <Button fill variant="secondary" label={t('app.cancel')} onPress={closeSheet} />
            <Button fill variant="destructive" label={confirmLabel} onPress={handleConfirm} />
          </Row>
        }
      >
        <Text role="heading" variant="value">
          {question}
        </Text>
        <Text color="textSecondary">{consequence}</Text>
      </Sheet>
    </>
  );
}
