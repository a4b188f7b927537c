import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Church } from '../../api/types';
import { getName } from '../../catalogue/names';
import { Button, Dialog, showToast } from '../../components/ui';
import { listDirectionsUrls } from '../../contacts/directionsUrls';
import { openFirstUrl } from '../../contacts/openFirstUrl';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../platform/services';

/** Hands off to a map app, after a warning if the position is only the town's. */
export function Directions({ church }: { church: Church }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const name = getName(church, useLanguage());
  const [isWarningVisible, setIsWarningVisible] = useState(false);

  async function openDirections(): Promise<void> {
    setIsWarningVisible(false);
    const urls = listDirectionsUrls(church, name, Platform.OS);
    if (!(await openFirstUrl(links, urls))) {
      showToast(t('church.directionsFailed'));
    }
  }

  return (
    <>
      <Button
        icon={Navigation}
        label={t('church.directions')}
        onPress={
          church.positionAccuracy === 'approximate'
            ? () => setIsWarningVisible(true)
            : openDirections
        }
      />
      <Dialog
        isVisible={isWarningVisible}
        title={t('church.approximate.title')}
        message={t('church.approximate.message')}
        confirmLabel={t('church.approximate.confirm')}
        onConfirm={openDirections}
        onCancel={() => setIsWarningVisible(false)}
      />
    </>
  );
}
