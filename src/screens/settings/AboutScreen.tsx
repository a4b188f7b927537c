import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Group,
  Illustration,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components/ui';
import { useServices } from '../../platform/services';

const PRIVACY_TOPICS = ['noAccount', 'position'] as const;
const CREDIT_TOPICS = ['times', 'map', 'traffic', 'towns', 'design'] as const;

type Topic = (typeof PRIVACY_TOPICS | typeof CREDIT_TOPICS)[number];

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();

  function renderTopic(topic: Topic): ReactNode {
    return (
      <Row
        key={topic}
        title={t(`settings.aboutPage.${topic}.title`)}
        subtitle={t(`settings.aboutPage.${topic}.body`)}
      />
    );
  }

  return (
    <Screen title={t('settings.about')}>
      <Stack gap="xs" style={styles.brand}>
        <Illustration glyph={Bell} />
        <Text variant="heading">{t('common.appName')}</Text>
        <Text color="textSecondary" isCentered>
          {t('settings.aboutPage.tagline')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('settings.aboutPage.version', { version: appVersion })}
        </Text>
      </Stack>
      <Group title={t('settings.aboutPage.privacy')}>
        {PRIVACY_TOPICS.map(renderTopic)}
      </Group>
      <Group title={t('settings.aboutPage.credits')}>
        {CREDIT_TOPICS.map(renderTopic)}
      </Group>
    </Screen>
  );
}

const styles = StyleSheet.create({ brand: { alignItems: 'center' } });
