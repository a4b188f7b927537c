export interface MailSection {
  heading: string;
  paragraphs: string[];
}

export interface MailContent {
  subject: string;
  /** Shown under each heading. */
  code?: string;
  english: MailSection;
  arabic: MailSection;
}

export function createCodeMail(code: string, validityMin: number): MailContent {
  return {
    subject: 'Your Naqous sign-in code · رمز الدخول إلى ناقوس',
    code,
    english: {
      heading: 'Your Naqous sign-in code',
      paragraphs: [
        `Enter it in the app within ${validityMin} minutes, and share it with no one. If you did not ask for it, ignore this message.`,
      ],
    },
    arabic: {
      heading: 'رمز الدخول إلى ناقوس',
      paragraphs: [
        `أدخله في التطبيق خلال ${validityMin} دقائق، ولا تشاركه مع أحد. إن لم تطلبه، فتجاهل هذه الرسالة.`,
      ],
    },
  };
}

export function createInvitationMail(): MailContent {
  return {
    subject: 'You are invited to Naqous · دعوة إلى ناقوس',
    english: {
      heading: 'You are invited to Naqous',
      paragraphs: [
        'Help keep church details and mass times up to date.',
        'Open the Naqous app, go to Settings, choose “Staff sign-in” and enter this e-mail address. We will send you a code; no password is needed.',
      ],
    },
    arabic: {
      heading: 'دعوة إلى ناقوس',
      paragraphs: [
        'ندعوك إلى المساهمة في تحديث معلومات الكنائس ومواعيد القداديس.',
        'افتح تطبيق ناقوس، واختر من الإعدادات «دخول فريق العمل»، ثم أدخل هذا البريد الإلكتروني. سنرسل إليك رمزًا للدخول، ولا حاجة إلى كلمة مرور.',
      ],
    },
  };
}
