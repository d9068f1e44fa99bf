import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

/** A sheet that only explains, with a button that closes it. */
export function InfoSheet({ children, ...sheet }: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      {children}
      <Button label={t('actions.done')} variant="secondary" onPress={sheet.onClose} />
    </Sheet>
  );
}
