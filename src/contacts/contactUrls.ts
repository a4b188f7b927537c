import type { Church } from '../api/types';

const CONTACT_KINDS = ['phone', 'whatsapp', 'email', 'website'] as const;
type ContactKind = (typeof CONTACT_KINDS)[number];

export interface Contact {
  kind: ContactKind;
  /** The stored value, shown when no app can open `url`. */
  value: string;
  url: string;
}

const E164_PATTERN = /^\+\d{7,15}$/;
const EMAIL_PATTERN = /^([^\s@]+)@([^\s@]+)$/;
const WEBSITE_PATTERN = /^https?:\/\/[^\s/\\]\S*$/i;

function createEmailUrl(email: string): string | null {
  const match = EMAIL_PATTERN.exec(email);
  // Encoding keeps `?`, `&` and `,` from adding headers or recipients.
  return (
    match &&
    `mailto:${encodeURIComponent(match[1])}@${encodeURIComponent(match[2])}`
  );
}

const URL_FACTORIES: Record<ContactKind, (value: string) => string | null> = {
  phone: phone => (E164_PATTERN.test(phone) ? `tel:${phone}` : null),
  whatsapp: phone =>
    E164_PATTERN.test(phone) ? `https://wa.me/${phone.slice(1)}` : null,
  email: createEmailUrl,
  website: website => (WEBSITE_PATTERN.test(website) ? website : null),
};

/** Leaves out empty fields and values that would not make a safe URL. */
export function listContacts(church: Pick<Church, ContactKind>): Contact[] {
  return CONTACT_KINDS.flatMap(kind => {
    const value = church[kind];
    const url = value && URL_FACTORIES[kind](value);
    return value && url ? [{ kind, value, url }] : [];
  });
}
