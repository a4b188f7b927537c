export interface MailContent {
  subject: string;
  english: string[];
  arabic: string[];
}

export function createCodeMail(code: string, validityMin: number): MailContent {
  return {
    subject: 'Your Naqous sign-in code · رمز الدخول إلى ناقوس',
    english: [
      `Your Naqous sign-in code is ${code}`,
      `It is valid for ${validityMin} minutes. If you did not ask for it, ignore this message.`,
    ],
    arabic: [
      `رمز الدخول إلى ناقوس هو ${code}`,
      `الرمز صالح لمدة ${validityMin} دقائق. إن لم تطلبه، تجاهل هذه الرسالة.`,
    ],
  };
}

export function createInvitationMail(): MailContent {
  return {
    subject: 'You are invited to Naqous · دعوة إلى ناقوس',
    english: [
      'You are invited to keep church details and mass times up to date in Naqous.',
      'Open the Naqous app, go to Settings, choose "Staff sign-in" and enter this e-mail address. We will send you a code; no password is needed.',
    ],
    arabic: [
      'ندعوك إلى المساهمة في تحديث معلومات الكنائس ومواعيد القداديس في تطبيق ناقوس.',
      'افتح تطبيق ناقوس، واختر من الإعدادات «دخول فريق العمل»، ثم أدخل هذا البريد الإلكتروني. سنرسل إليك رمزًا للدخول، ولا حاجة إلى كلمة مرور.',
    ],
  };
}

export function renderText({ english, arabic }: MailContent): string {
  return [...english, ...arabic].join('\n\n');
}

/** The paragraphs hold no user input, so they are not escaped. */
export function renderHtml({ english, arabic }: MailContent): string {
  const renderSection = (attributes: string, paragraphs: string[]) =>
    `<div ${attributes}>${paragraphs.map(text => `<p>${text}</p>`).join('')}</div>`;
  return [
    '<div style="font:17px/1.6 system-ui,sans-serif;max-width:480px">',
    renderSection('lang="en" dir="ltr"', english),
    '<hr>',
    renderSection('lang="ar" dir="rtl"', arabic),
    '</div>',
  ].join('');
}
