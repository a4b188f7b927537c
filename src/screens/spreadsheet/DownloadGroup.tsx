import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { describeError } from '../../api/describeError';
import {
  Banner,
  Group,
  Icon,
  Row,
  SectionTitle,
  SegmentedControl,
  Stack,
} from '../../components/ui';
import { useIsOnline } from '../../connectivity/connectivityStore';
import { useTheme } from '../../theme/theme';
import { useFileDownload, type FileRequest } from './useFileDownload';

const FILE_KINDS = [
  { kind: 'template', icon: FileSpreadsheet },
  { kind: 'export', icon: FileDown },
] as const;

export function DownloadGroup(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const download = useFileDownload();
  const [format, setFormat] = useState<FileRequest['format']>('xlsx');
  return (
    <Stack gap="sm">
      <SectionTitle>{t('bulk.spreadsheet.download')}</SectionTitle>
      <SegmentedControl<FileRequest['format']>
        accessibilityLabel={t('bulk.spreadsheet.format')}
        options={[
          { value: 'xlsx', label: t('bulk.spreadsheet.formats.xlsx') },
          { value: 'csv', label: t('bulk.spreadsheet.formats.csv') },
        ]}
        value={format}
        onChange={setFormat}
      />
      {download.error && (
        <Banner tone="danger" message={describeError(download.error, t)} />
      )}
      <Group>
        {FILE_KINDS.map(({ kind, icon }) => (
          <Row
            key={kind}
            icon={icon}
            title={t(`bulk.spreadsheet.${kind}.title`)}
            subtitle={t(`bulk.spreadsheet.${kind}.subtitle`)}
            trailing={
              download.isPending && download.variables.kind === kind ? (
                <ActivityIndicator
                  color={colors.accent}
                  aria-label={t('common.loading')}
                />
              ) : (
                <Icon glyph={ShareIcon} color="textSecondary" />
              )
            }
            isDisabled={!isOnline || download.isPending}
            onPress={() => download.mutate({ kind, format })}
          />
        ))}
      </Group>
    </Stack>
  );
}
