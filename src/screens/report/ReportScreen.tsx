import { MAX_LENGTHS, REPORT_TOPICS } from '@naqous/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChurchEntry } from '../../catalogue/catalogueStore';
import { getName } from '../../catalogue/names';
import {
  Banner,
  Button,
  ChoiceRow,
  DiscardGuard,
  FormTextField,
  Group,
  Screen,
} from '../../components/ui';
import { useIsOnline } from '../../connectivity/connectivityStore';
import { useLanguage } from '../../i18n/useLanguage';
import type { RootScreenProps } from '../../navigation/routes';
import { useReportForm } from './useReportForm';

export function ReportScreen({ route }: RootScreenProps<'Report'>): ReactNode {
  const { churchId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const entry = useChurchEntry(churchId);
  const { form, submit } = useReportForm(churchId);
  const { errors, isSubmitting, isSubmitSuccessful } = form.formState;
  const { topic, message } = form.watch();
  const failure = errors.root?.message;

  return (
    <Screen
      title={t('church.report.title')}
      subtitle={entry ? getName(entry.church, language) : undefined}
      footer={
        <>
          {!isOnline && (
            <Banner icon={CloudOff} message={t('church.report.offline')} />
          )}
          {isOnline && failure ? (
            <Banner tone="danger" message={failure} />
          ) : null}
          <Button
            label={t('church.report.send')}
            isDisabled={!isOnline}
            isBusy={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <Group title={t('church.report.topicLabel')}>
        {REPORT_TOPICS.map(value => (
          <ChoiceRow
            key={value}
            role="radio"
            title={t(`church.report.topics.${value}`)}
            isChecked={value === topic}
            onPress={() => form.setValue('topic', value)}
          />
        ))}
      </Group>
      <FormTextField
        control={form.control}
        name="message"
        rules={{
          validate: value =>
            value.trim() !== '' || t('church.report.messageRequired'),
        }}
        label={t('church.report.messageLabel')}
        placeholder={t(`church.report.placeholders.${topic}`)}
        hint={t('church.report.remaining', {
          count: MAX_LENGTHS.reportMessage - message.length,
        })}
        maxLength={MAX_LENGTHS.reportMessage}
        multiline
      />
      <Banner
        tone="neutral"
        icon={ShieldCheck}
        message={t('church.report.privacy')}
      />
      <DiscardGuard
        isDirty={message.trim() !== ''}
        isFinished={isSubmitSuccessful}
      />
    </Screen>
  );
}
