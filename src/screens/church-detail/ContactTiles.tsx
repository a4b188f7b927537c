import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Icon, Stack, Text, Touchable } from '../../components/ui';
import type { Contact } from '../../contacts/contactUrls';
import { openFirstUrl } from '../../contacts/openFirstUrl';
import { isolateLeftToRight } from '../../i18n/localizedText';
import { useServices } from '../../platform/services';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/tokens';

const GLYPHS = {
  phone: Phone,
  whatsapp: MessageCircle,
  email: Mail,
  website: Globe,
};

/** Up to this many tiles are wide enough for the icon to sit beside the label. */
export const MAX_WIDE_TILE_COUNT = 2;

export function ContactTiles({ contacts }: { contacts: Contact[] }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const styles = useStyles();
  const [failedValue, setFailedValue] = useState<string | null>(null);
  const isWide = contacts.length <= MAX_WIDE_TILE_COUNT;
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
            style={[styles.tile, isWide && styles.wideTile]}
          >
            <Icon glyph={GLYPHS[contact.kind]} color="accent" />
            <Text
              variant="caption"
              weight="semibold"
              color="accent"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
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
    gap: SPACING.xs,
  },
  tile: {
    flexGrow: 1,
    flexBasis: isLargeText ? '40%' : 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentBackground,
  },
  wideTile: { flexDirection: 'row', gap: SPACING.sm },
}));
