import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Church } from '../../api/types';
import { Banner, Icon, Stack, Text, Touchable } from '../../components/ui';
import { listContacts, type Contact } from '../../contacts/contactUrls';
import { openFirstUrl } from '../../contacts/openFirstUrl';
import { isolateLeftToRight } from '../../i18n/localizedText';
import { useServices } from '../../platform/services';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { VISITOR_SIZE } from '../../theme/visitorSizes';

const GLYPHS = {
  phone: Phone,
  whatsapp: MessageCircle,
  email: Mail,
  website: Globe,
};

export function ContactTiles({ church }: { church: Church }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const styles = useStyles();
  const [failedValue, setFailedValue] = useState<string | null>(null);
  const contacts = listContacts(church);
  if (contacts.length === 0) {
    return null;
  }

  async function openContact({ url, value }: Contact): Promise<void> {
    setFailedValue((await openFirstUrl(links, [url])) ? null : value);
  }

  return (
    <Stack gap="sm">
      <View style={styles.tiles}>
        {contacts.map(contact => (
          <Touchable
            key={contact.kind}
            accessibilityHint={contact.value}
            onPress={() => openContact(contact)}
            style={styles.tile}
          >
            <Icon glyph={GLYPHS[contact.kind]} color="accent" />
            <Text variant="caption" weight="semibold" color="accent">
              {t(`church.contacts.${contact.kind}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {failedValue && (
        <Banner
          tone="danger"
          message={t('church.contacts.failed', {
            value: isolateLeftToRight(failedValue),
          })}
        />
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  tiles: {
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    gap: SPACING.sm,
  },
  tile: {
    flexGrow: 1,
    flexBasis: isLargeText ? '40%' : 0,
    minHeight: VISITOR_SIZE.contactTile,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentBackground,
  },
}));
