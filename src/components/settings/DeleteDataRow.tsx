import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '@/components/common/AppDialog';
import { ListRow } from '@/components/common/ListRow';
import { useDataDeletion } from '@/hooks/useDataDeletion';
import { showToast } from '@/services/showToast';
import { useFeedbackStore } from '@/stores/feedbackStore';

import { DestructiveButton } from './DestructiveButton';
import { IconTile } from './IconTile';

export function DeleteDataRow(): ReactElement {
  const { t } = useTranslation();
  const deleteData = useDataDeletion();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isDeletionPending = useFeedbackStore(({ erasedThreadIds }) => erasedThreadIds.length > 0);

  const confirmDeletion = async (): Promise<void> => {
    setIsDialogVisible(false);
    await deleteData();
    showToast(t('settings.deletion.done'));
  };

  return (
    <>
      <ListRow
        leading={
          isDeletionPending ? (
            <IconTile icon="delete-clock-outline" tone="warning" />
          ) : (
            <IconTile icon="trash-can-outline" tone="error" />
          )
        }
        title={t('settings.deletion.action')}
        subtitle={isDeletionPending ? t('settings.deletion.pending') : undefined}
        onPress={() => setIsDialogVisible(true)}
      />
      <AppDialog
        isVisible={isDialogVisible}
        title={t('settings.deletion.title')}
        message={t('settings.deletion.message')}
        action={
          <DestructiveButton label={t('settings.deletion.confirm')} onPress={() => void confirmDeletion()} />
        }
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}
