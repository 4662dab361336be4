import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useStorageStatusStore } from '@/stores/storageStatusStore';
import { showToast } from '@/services/showToast';

/** Tells the rider when a change could not be written to the phone's storage. */
export function useStorageAlert(): void {
  const { t } = useTranslation();
  useEffect(() => useStorageStatusStore.subscribe(() => showToast(t('common.saveFailed'), 'error')), [t]);
}
