import { chooseOption, hasTrait, type SampleChurch } from './sampleChurch';

export interface SampleContacts {
  phone: string | null;
  whatsapp: string | null;
  email: string | null;
  website: string | null;
}

const DIGITS = [...'0123456789'];

/**
 * Lebanon reserves no numbers for fiction. These have a valid form, but their
 * subscriber part starts with the trunk prefix 0, so no line can have one.
 * RFC 2606 reserves example.org.
 */
export function createSampleContacts(church: SampleChurch): SampleContacts {
  const suffix =
    chooseOption(church, 'tens', DIGITS) +
    chooseOption(church, 'units', DIGITS);
  return {
    phone: hasTrait(church, 'phone', 0.9) ? `+96110000${suffix}` : null,
    whatsapp: hasTrait(church, 'whatsapp', 0.6) ? `+96110001${suffix}` : null,
    email: hasTrait(church, 'email', 0.5)
      ? `parish${suffix}@example.org`
      : null,
    website: hasTrait(church, 'website', 0.35)
      ? `https://example.org/parish${suffix}`
      : null,
  };
}
