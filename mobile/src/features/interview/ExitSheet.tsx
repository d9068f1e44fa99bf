import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { navigateBack } from '../../components/navigateBack';
import { Button, Sheet, type SheetProps } from '../../components/ui';
import { DeleteSessionSheet } from './DeleteSessionSheet';

interface ExitSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  sessionId: string;
  /** Absent while there is nothing to grade early. */
  onFinishEarly?: () => void;
}

export function ExitSheet({ sessionId, onFinishEarly, ...sheet }: ExitSheetProps): ReactElement {
  const { t } = useTranslation('interview');
  const [isDeleting, setIsDeleting] = useState(false);
  const closeAndRun = (action: () => void) => () => {
    sheet.onClose();
    action();
  };
  return (
    <>
      <Sheet {...sheet} title={t('exit.title')} message={t('exit.message')}>
        <View className="gap-2">
          <Button label={t('exit.later')} variant="dark" onPress={closeAndRun(navigateBack)} />
          {onFinishEarly && (
            <Button label={t('exit.finishEarly')} variant="secondary" onPress={closeAndRun(onFinishEarly)} />
          )}
          <Button label={t('deletion.action')} variant="danger" onPress={closeAndRun(() => setIsDeleting(true))} />
        </View>
      </Sheet>
      <DeleteSessionSheet sessionId={sessionId} isOpen={isDeleting} onClose={() => setIsDeleting(false)} />
    </>
  );
}
