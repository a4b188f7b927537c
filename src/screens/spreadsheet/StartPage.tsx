import { MAX_SPREADSHEET_SIZE_MB } from '@naqous/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Rows3 from 'lucide-react-native/icons/rows-3';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, Row } from '../../components/ui';
import { DownloadGroup } from './DownloadGroup';

const FACTS = [
  { name: 'rows', icon: Rows3 },
  { name: 'check', icon: ListChecks },
  { name: 'safe', icon: ShieldCheck },
] as const;

export function StartPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <DownloadGroup />
      <Group
        title={t('bulk.spreadsheet.howItWorks')}
        footer={t('bulk.spreadsheet.limit', {
          sizeMb: MAX_SPREADSHEET_SIZE_MB,
        })}
      >
        {FACTS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`bulk.spreadsheet.facts.${name}.title`)}
            subtitle={t(`bulk.spreadsheet.facts.${name}.subtitle`)}
          />
        ))}
      </Group>
    </>
  );
}
