import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, Row } from '../../components/ui';
import type { ImportReport } from './importReport';

const COUNT_NAMES = [
  'createdChurchCount',
  'updatedChurchCount',
  'createdRuleCount',
  'updatedRuleCount',
  'unchangedChurchCount',
] as const;

export function ReportCounts({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation();
  const { createdDraftCount } = report;
  return (
    <Group
      footer={
        createdDraftCount > 0
          ? t('bulk.report.drafts', { number: createdDraftCount })
          : undefined
      }
    >
      {COUNT_NAMES.filter(name => report[name] > 0).map(name => (
        <Row
          key={name}
          title={t(`bulk.report.counts.${name}`)}
          value={String(report[name])}
        />
      ))}
    </Group>
  );
}
