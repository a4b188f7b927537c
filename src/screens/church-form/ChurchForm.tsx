import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StaffChurch } from '../../api/types';
import { getName } from '../../catalogue/names';
import { SaveBar } from '../../components/staff/SaveBar';
import {
  Banner,
  DiscardGuard,
  Group,
  Row,
  Screen,
  showToast,
  SwitchRow,
} from '../../components/ui';
import { useLanguage } from '../../i18n/useLanguage';
import { showFieldErrors } from '../../staff/showFieldErrors';
import { useGroupings } from '../../staff/useGroupings';
import { SPACING } from '../../theme/tokens';
import { AddressFields } from './AddressFields';
import { AffiliationFields } from './AffiliationFields';
import { toChurchValues } from './churchValues';
import { ContactFields } from './ContactFields';
import { DeleteChurchButton } from './DeleteChurchButton';
import { DuplicateWarning } from './DuplicateWarning';
import { NameFields } from './NameFields';
import { PositionFields } from './PositionFields';
import { useChurchSave } from './useChurchSave';
import { useErrorScroll } from './useErrorScroll';

/** Without `church`, the form creates one and goes on to its schedule. */
export function ChurchForm({ church }: { church?: StaffChurch }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { inScope } = useGroupings();
  const [isFinished, setIsFinished] = useState(false);
  const onlyGroupingId =
    inScope.length === 1 ? inScope[0].grouping.id : undefined;
  const form = useForm({
    defaultValues: toChurchValues(church ?? { groupingId: onlyGroupingId }),
  });
  const { scrollRef, contentRef, registerSection, scrollToError } =
    useErrorScroll();
  const { id, write, loadLatest } = useChurchSave(form, church);

  function finish(message: string): void {
    showToast(message);
    setIsFinished(true);
  }

  const saveChurch = form.handleSubmit(
    values =>
      write.mutate(values, {
        onSuccess: () =>
          finish(t(church ? 'staff.saved' : 'staff.form.created')),
        onError(error) {
          showFieldErrors(form, error, t);
          scrollToError(error.body?.fields ?? {});
        },
      }),
    scrollToError,
  );

  function leaveForm(): void {
    navigation.dispatch(
      church
        ? StackActions.pop()
        : StackActions.replace('ScheduleEditor', { churchId: id }),
    );
  }

  return (
    <Screen
      title={t(church ? 'staff.form.editTitle' : 'staff.form.newTitle')}
      subtitle={church && getName(church, language)}
      scrollRef={scrollRef}
      footer={
        <SaveBar
          write={write}
          onSave={saveChurch}
          onLoadLatest={church && loadLatest}
        />
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.sections}>
        {church?.hidden && (
          <Banner
            icon={EyeOff}
            title={t('staff.form.hiddenTitle')}
            message={t('staff.form.hiddenMessage')}
          />
        )}
        <View ref={registerSection('names')}>
          <NameFields form={form} />
        </View>
        <View ref={registerSection('affiliation')}>
          <AffiliationFields form={form} />
        </View>
        <PositionFields
          form={form}
          coordinatesRef={registerSection('coordinates')}
        />
        <DuplicateWarning form={form} churchId={id} />
        <View ref={registerSection('address')}>
          <AddressFields form={form} />
        </View>
        <View ref={registerSection('contacts')}>
          <ContactFields form={form} />
        </View>
      </View>
      <Group>
        <Controller
          control={form.control}
          name="published"
          render={({ field }) => (
            <SwitchRow
              title={t('staff.form.published')}
              subtitle={t(
                field.value
                  ? 'staff.form.publishedHint'
                  : 'staff.form.draftHint',
              )}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {church && (
          <Row
            icon={CalendarDays}
            title={t('staff.openSchedule')}
            onPress={() =>
              navigation.navigate('ScheduleEditor', { churchId: id })
            }
          />
        )}
      </Group>
      {church && (
        <DeleteChurchButton
          church={church}
          onDeleted={() => finish(t('staff.deleted'))}
        />
      )}
      <DiscardGuard
        isDirty={form.formState.isDirty}
        isFinished={isFinished}
        onFinish={leaveForm}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.xl } });
