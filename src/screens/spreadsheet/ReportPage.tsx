import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedGroup } from '../../components/staff/PagedGroup';
import { Banner, EmptyState } from '../../components/ui';
import { ChurchChangeRow } from './ChurchChangeRow';
import type { ImportReport } from './importReport';
import { IssueRow } from './IssueRow';
import { ReportCounts } from './ReportCounts';

export function ReportPage({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation();
  const warnings = (
    <PagedGroup
      title={t('bulk.report.warnings')}
      items={report.warnings}
      totalCount={report.warningCount}
      renderItem={issue => <IssueRow issue={issue} tone="warning" />}
    />
  );

  if (report.errorCount > 0) {
    return (
      <>
        <Banner
          tone="danger"
          title={t('bulk.report.refused.title')}
          message={t('bulk.report.refused.message')}
        />
        <PagedGroup
          title={t('bulk.report.errors')}
          items={report.errors}
          totalCount={report.errorCount}
          renderItem={issue => <IssueRow issue={issue} tone="danger" />}
        />
        {warnings}
      </>
    );
  }
  if (report.isApplied) {
    return (
      <>
        <EmptyState icon={CircleCheck} title={t('bulk.report.imported')} />
        <ReportCounts report={report} />
      </>
    );
  }
  if (report.churches.length === 0) {
    const reason = report.unchangedChurchCount > 0 ? 'unchanged' : 'empty';
    return (
      <>
        <EmptyState
          icon={FileCheck}
          title={t('bulk.report.nothingToImport')}
          message={t(`bulk.report.${reason}`)}
        />
        {warnings}
      </>
    );
  }
  return (
    <>
      <Banner
        tone="accent"
        icon={FileCheck}
        title={t('bulk.report.ready.title')}
        message={t('bulk.report.ready.message')}
      />
      <ReportCounts report={report} />
      {warnings}
      <PagedGroup
        title={t('bulk.report.changes')}
        items={report.churches}
        totalCount={report.createdChurchCount + report.updatedChurchCount}
        renderItem={church => <ChurchChangeRow church={church} />}
      />
    </>
  );
}
