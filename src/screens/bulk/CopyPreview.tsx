import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas, StaffChurchSummary } from '../../api/types';
import { getName, getTownName } from '../../catalogue/names';
import { PagedGroup } from '../../components/staff/PagedGroup';
import { Banner, Group, Row, Text } from '../../components/ui';
import { joinDetails } from '../../i18n/localizedText';
import { useLanguage } from '../../i18n/useLanguage';
import { useScheduleText } from '../../schedule/useScheduleText';
import { formatRecurrence } from '../schedule-editor/ruleWording';

const COUNT_NAMES = [
  'addedRuleCount',
  'deletedRuleCount',
  'deletedExceptionCount',
] as const;

interface CopyPreviewProps {
  preview: Schemas['TimetableCopyPreview'];
  churches: StaffChurchSummary[];
}

export function CopyPreview({
  preview,
  churches,
}: CopyPreviewProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const text = useScheduleText();
  if (preview.changedChurchCount === 0) {
    return (
      <Banner tone="accent" message={t('bulk.actions.copy.nothingToCopy')} />
    );
  }
  return (
    <>
      <Group
        footer={
          preview.deletedRuleCount === 0
            ? t('bulk.actions.copy.nothingDeleted')
            : undefined
        }
      >
        {COUNT_NAMES.filter(name => preview[name] > 0).map(name => (
          <Row
            key={name}
            title={t(`bulk.actions.copy.counts.${name}`)}
            value={String(preview[name])}
          />
        ))}
      </Group>
      <PagedGroup
        title={t('bulk.actions.copy.deletions')}
        items={preview.deletions}
        totalCount={preview.deletionChurchCount}
        renderItem={({ churchId, rules }) => {
          const church = churches.find(candidate => candidate.id === churchId);
          return (
            <Row
              title={church ? getName(church, language) : ''}
              subtitle={church && getTownName(church, language)}
            >
              {rules.map(rule => (
                <Text key={rule.id} variant="caption" color="danger">
                  {joinDetails([
                    text.formatTitle(rule),
                    text.formatTime(rule.startTime),
                    formatRecurrence(rule, text),
                  ])}
                </Text>
              ))}
            </Row>
          );
        }}
      />
    </>
  );
}
