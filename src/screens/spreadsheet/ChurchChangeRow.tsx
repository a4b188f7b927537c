import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { getName, getTownName } from '../../catalogue/names';
import { Row, Stack, Text } from '../../components/ui';
import { joinDetails } from '../../i18n/localizedText';
import { useLanguage } from '../../i18n/useLanguage';
import { SPACING } from '../../theme/tokens';
import { isolateText } from './isolateText';

export function ChurchChangeRow({
  church,
}: {
  church: Schemas['ImportChurchChange'];
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Row
      title={getName(church, language)}
      subtitle={joinDetails([
        t('bulk.report.row', { row: church.row }),
        getTownName(church, language),
      ])}
    >
      <Stack gap="xxs" style={styles.details}>
        <FieldChanges changes={church.changes} />
        {church.rules.map(({ row, action, description, changes }) => (
          <Fragment key={row}>
            <Text variant="caption" weight="medium" color="accent">
              {t(`bulk.report.rule.${action}`, { description })}
            </Text>
            <FieldChanges changes={changes} />
          </Fragment>
        ))}
      </Stack>
    </Row>
  );
}

function FieldChanges({
  changes,
}: {
  changes: Schemas['ImportFieldChange'][];
}): ReactNode {
  const { t } = useTranslation();
  return changes.map(({ column, before, after }) => {
    const kind = (!before && 'set') || (!after && 'cleared') || 'changed';
    return (
      <Text key={column} variant="caption">
        {t(`bulk.report.field.${kind}`, {
          column,
          before: isolateText(before),
          after: isolateText(after),
        })}
      </Text>
    );
  });
}

const styles = StyleSheet.create({ details: { paddingTop: SPACING.xs } });
