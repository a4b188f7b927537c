import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/ApiError';
import { describeError } from '../../api/describeError';
import type { Schemas } from '../../api/types';
import { SaveBar } from '../../components/staff/SaveBar';
import {
  Banner,
  Field,
  SegmentedControl,
  Skeleton,
  Text,
} from '../../components/ui';
import { useServices } from '../../platform/services';
import { useStaffQuery } from '../../staff/useStaffQuery';
import { useStaffWrite } from '../../staff/useStaffWrite';
import { BULK_TIMEOUT_MS, type ActionProps } from './bulkAction';
import { CopyPreview } from './CopyPreview';
import { SourceChurchField } from './SourceChurchField';

type CopyMode = Schemas['TimetableCopy']['mode'];

const MODES: CopyMode[] = ['add', 'replace'];

export function CopyTimetableForm({
  churchIds,
  allChurches,
  onDone,
}: ActionProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const [sourceChurchId, setSourceChurchId] = useState<string | null>(null);
  const [mode, setMode] = useState<CopyMode>('add');
  const copy = { churchIds, sourceChurchId: sourceChurchId ?? '', mode };

  const query = useStaffQuery(
    ['copyPreview', copy],
    signal =>
      api.POST('/staff/bulk/preview-timetable-copy', { body: copy, signal }),
    { enabled: sourceChurchId !== null },
  );
  const write = useStaffWrite(
    (digest: string, signal) =>
      api.POST('/staff/bulk/copy-timetable', {
        body: { ...copy, digest },
        signal,
      }),
    { timeoutMs: BULK_TIMEOUT_MS, onSuccess: onDone },
  );
  // Placeholder data is the preview of the previous source or mode.
  const preview =
    query.isPlaceholderData || query.error ? undefined : query.data;
  const isPreviewOutdated = hasErrorCode(write.error, 'version_conflict');
  const isDestructive = preview !== undefined && preview.deletedRuleCount > 0;

  return (
    <>
      <SourceChurchField
        churches={allChurches}
        value={sourceChurchId}
        onChange={setSourceChurchId}
      />
      <Field label={t('bulk.actions.copy.mode')}>
        <SegmentedControl<CopyMode>
          accessibilityLabel={t('bulk.actions.copy.mode')}
          options={MODES.map(value => ({
            value,
            label: t(`bulk.actions.copy.modes.${value}`),
          }))}
          value={mode}
          onChange={setMode}
        />
      </Field>
      {sourceChurchId === null && (
        <Text variant="caption" color="textSecondary">
          {t('bulk.actions.copy.message')}
        </Text>
      )}
      {sourceChurchId !== null && !preview && !query.error && <Skeleton />}
      {query.error && (
        <Banner
          tone="danger"
          message={describeError(query.error, t)}
          action={{
            label: t('common.retry'),
            onPress: () => query.refetch(),
          }}
        />
      )}
      {preview && <CopyPreview preview={preview} churches={allChurches} />}
      {isPreviewOutdated && (
        <Banner message={t('bulk.actions.copy.outdated')} />
      )}
      <SaveBar
        write={{
          isPending: write.isPending,
          error: isPreviewOutdated ? null : write.error,
        }}
        label={t(
          isDestructive
            ? 'bulk.actions.copy.confirmDeletion'
            : 'bulk.actions.copy.confirm',
        )}
        variant={isDestructive ? 'danger' : 'primary'}
        isDisabled={!preview?.changedChurchCount}
        onSave={() => preview && write.mutate(preview.digest)}
      />
    </>
  );
}
