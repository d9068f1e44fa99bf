import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetProps } from '../../components/ui';
import { useAccount } from '../../services/session/useAccount';
import { DeleteResultSheet } from '../practice/DeleteResultSheet';
import { clearAnswerDrafts } from './answerDrafts';
import { getSessionPath } from './queries';

interface DeleteSessionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  sessionId: string;
}

export function DeleteSessionSheet({ sessionId, ...sheet }: DeleteSessionSheetProps): ReactElement {
  const { t } = useTranslation('interview');
  const { draftStore } = useAccount();
  return (
    <DeleteResultSheet
      {...sheet}
      title={t('deletion.title')}
      message={t('deletion.message')}
      path={getSessionPath(sessionId)}
      onDeleted={() => clearAnswerDrafts(draftStore, sessionId)}
    />
  );
}
