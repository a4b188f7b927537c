import { MAX_SPREADSHEET_SIZE_MB } from '@naqous/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { Badge, Row, Stack, Text, useJoinDetails } from '../../components/ui';
import { SPACING } from '../../theme/tokens';
import { isolateText } from './isolateText';

interface IssueRowProps {
  issue: Schemas['ImportIssue'];
  tone: 'danger' | 'warning';
}

export function IssueRow({ issue, tone }: IssueRowProps): ReactNode {
  const { t } = useTranslation();
  const joinDetails = useJoinDetails();
  const { code, row, column, columnLetter, value, detail } = issue;
  const location = joinDetails([
    row === null ? t('bulk.report.wholeFile') : t('bulk.report.row', { row }),
    column && isolateText(column),
    columnLetter && t('bulk.report.column', { letter: columnLetter }),
  ]);
  return (
    <Row title={location}>
      <Stack gap="xs" style={styles.details}>
        {value !== null && (
          <Stack isInline>
            <Badge tone={tone} label={isolateText(value)} />
          </Stack>
        )}
        <Text variant="caption" color="textSecondary">
          {t(`bulk.issues.${code}`, {
            detail: isolateText(detail ?? ''),
            sizeMb: MAX_SPREADSHEET_SIZE_MB,
            defaultValue: t('bulk.issues.invalid'),
          })}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ details: { paddingTop: SPACING.xs } });
