import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/describeError';
import { SaveBar } from '../../components/staff/SaveBar';
import { WriteNotice } from '../../components/staff/WriteNotice';
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  Screen,
  Skeleton,
  useBackButton,
} from '../../components/ui';
import { useIsOnline } from '../../connectivity/connectivityStore';
import { isImportable } from './importReport';
import { ReportPage } from './ReportPage';
import { StartPage } from './StartPage';
import {
  useSpreadsheetImport,
  type SpreadsheetImport,
} from './useSpreadsheetImport';

export function SpreadsheetScreen(): ReactNode {
  const { t } = useTranslation();
  const flow = useSpreadsheetImport();
  const { fileName } = flow;
  const canCloseFile = fileName !== null && !flow.write.isPending;
  useBackButton(canCloseFile, flow.reset);
  return (
    <Screen
      // Each page starts scrolled to its top.
      key={fileName}
      title={t('bulk.spreadsheet.title')}
      subtitle={fileName ?? undefined}
      headerAction={
        canCloseFile && (
          <IconButton
            glyph={X}
            label={t('bulk.spreadsheet.closeFile')}
            onPress={flow.reset}
          />
        )
      }
      footer={<Actions flow={flow} />}
    >
      <Page flow={flow} />
    </Screen>
  );
}

function Page({ flow }: { flow: SpreadsheetImport }): ReactNode {
  const { t } = useTranslation();
  if (flow.fileName === null) {
    return <StartPage />;
  }
  if (flow.report) {
    return <ReportPage report={flow.report} />;
  }
  if (flow.checkError) {
    return (
      <EmptyState
        icon={TriangleAlert}
        title={t('bulk.spreadsheet.checkFailed')}
        message={describeError(flow.checkError, t)}
        action={{ label: t('common.retry'), onPress: flow.checkAgain }}
      />
    );
  }
  return (
    <>
      <Banner tone="accent" message={t('bulk.spreadsheet.checking')} />
      <Skeleton />
    </>
  );
}

function Actions({ flow }: { flow: SpreadsheetImport }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { fileName, pickFailure, report } = flow;
  if (report?.isApplied) {
    return <Button label={t('common.done')} onPress={navigation.goBack} />;
  }
  if (report && isImportable(report)) {
    return (
      <SaveBar
        write={flow.write}
        label={t('bulk.spreadsheet.confirm')}
        onSave={flow.confirm}
      />
    );
  }
  return (
    <>
      <WriteNotice />
      {pickFailure && <Banner tone="danger" message={pickFailure} />}
      <Button
        icon={FileUp}
        label={t(
          fileName === null
            ? 'bulk.spreadsheet.pick'
            : 'bulk.spreadsheet.pickAgain',
        )}
        variant={fileName === null || report ? 'primary' : 'secondary'}
        isDisabled={!isOnline}
        onPress={flow.pickFile}
      />
    </>
  );
}
