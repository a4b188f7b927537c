import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { WriteNotice } from '../../components/staff/WriteNotice';
import {
  Button,
  EmptyState,
  Screen,
  SegmentedControl,
} from '../../components/ui';
import type { RootScreenProps } from '../../navigation/routes';
import { ChurchGate } from './ChurchGate';
import type { EditedChurch, RuleDate } from './editedChurch';
import { ChangeSheet } from './preview/ChangeSheet';
import { SchedulePreview } from './preview/SchedulePreview';
import { ConfirmationGroup } from './times/ConfirmationGroup';
import { DatedGroups } from './times/DatedGroups';
import { RuleGroups } from './times/RuleGroups';

const TABS = ['times', 'preview'] as const;

function ScheduleEditor(edited: EditedChurch): ReactNode {
  const { church, churchLabel } = edited;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const [tab, setTab] = useState<(typeof TABS)[number]>('times');
  const [target, setTarget] = useState<RuleDate | null>(null);
  const targetRule = church.rules.find(({ id }) => id === target?.ruleId);
  const hasTimes = church.rules.length > 0 || church.events.length > 0;

  const toolbar = (
    <SegmentedControl
      accessibilityLabel={t('scheduleEditor.title')}
      options={TABS.map(value => ({
        value,
        label: t(`scheduleEditor.tabs.${value}`),
      }))}
      value={tab}
      onChange={value => {
        setTab(value);
        scrollRef.current?.scrollTo({ y: 0, animated: false });
      }}
    />
  );
  const footer = tab === 'times' && (
    <Button
      icon={Plus}
      label={t('scheduleEditor.rule.add')}
      onPress={() => navigation.navigate('RuleForm', { churchId: church.id })}
    />
  );

  return (
    <>
      <Screen
        scrollRef={scrollRef}
        title={t('scheduleEditor.title')}
        subtitle={churchLabel}
        toolbar={toolbar}
        footer={footer}
      >
        <WriteNotice error={null} />
        {tab === 'preview' ? (
          <SchedulePreview {...edited} onChangePress={setTarget} />
        ) : (
          <>
            {church.rules.length === 0 && (
              <EmptyState
                icon={CalendarPlus}
                title={t('scheduleEditor.empty.title')}
                message={t('scheduleEditor.empty.message')}
              />
            )}
            <RuleGroups {...edited} />
            <DatedGroups church={church} onChangePress={setTarget} />
            {hasTimes && <ConfirmationGroup church={church} />}
          </>
        )}
      </Screen>
      {target && targetRule && (
        <ChangeSheet
          rule={targetRule}
          date={target.date}
          exception={church.exceptions.find(
            ({ ruleId, date }) =>
              ruleId === target.ruleId && date === target.date,
          )}
          onClose={() => setTarget(null)}
        />
      )}
    </>
  );
}

export function ScheduleEditorScreen({
  route: { params },
}: RootScreenProps<'ScheduleEditor'>): ReactNode {
  return (
    <ChurchGate churchId={params.churchId}>
      {edited => <ScheduleEditor {...edited} />}
    </ChurchGate>
  );
}
