import {
  type Column,
  getHeader,
  getLabel,
  type Labels,
  type SheetLanguage,
} from '../columns.js';
import type { Table } from '../files/table.js';

const HINTS: [Column, Labels][] = [
  [
    'nameEn',
    [
      'Use one row for each time. A church needs an English or an Arabic name. A row with empty church cells belongs to the church above it.',
      'صفّ واحد لكل وقت. يكفي اسم عربي أو إنكليزي. الصفّ الذي خانات الكنيسة فيه فارغة يتبع الكنيسة التي فوقه.',
    ],
  ],
  [
    'grouping',
    [
      'A name from the Groupings sheet. Add the denomination when several share the name.',
      'اسم من ورقة «المجموعات». أضف الطائفة إذا تكرّر الاسم.',
    ],
  ],
  [
    'eventType',
    [
      'Mass, Rosary, Vespers, Adoration, Confession or Other. Empty means Mass.',
      'قدّاس، المسبحة، صلاة المساء، سجود للقربان، اعتراف أو صلاة أخرى. الخانة الفارغة تعني قدّاسًا.',
    ],
  ],
  [
    'weekdays',
    [
      'Day names: "Sun", "Mon-Fri", "Tue, Thu" or "Daily".',
      'أسماء الأيام: «الأحد»، «الإثنين - الجمعة»، «الثلاثاء والخميس» أو «يوميًا».',
    ],
  ],
  [
    'startTime',
    [
      'Hours and minutes with am or pm, or on the 24-hour clock.',
      'الساعة والدقائق مع «ص» أو «م»، أو بنظام 24 ساعة.',
    ],
  ],
  [
    'durationMin',
    [
      '5 to 300. Empty means the usual length of the service.',
      'من 5 إلى 300. الخانة الفارغة تعني المدّة المعتادة.',
    ],
  ],
  [
    'serviceLanguage',
    [
      'Arabic, Syriac, French, English, Armenian or Mixed. Empty means Arabic.',
      'العربيّة، السريانيّة، الفرنسيّة، الإنكليزيّة، الأرمنيّة أو لغات عدّة. الخانة الفارغة تعني العربيّة.',
    ],
  ],
  [
    'lat',
    [
      "Decimal degrees. Without latitude and longitude, a new church gets its town's position, marked approximate.",
      'بالدرجات العشريّة. من دون خطّي العرض والطول تأخذ الكنيسة الجديدة موقع بلدتها كموقع تقريبي.',
    ],
  ],
  [
    'published',
    [
      'Yes or No. A new church stays a draft until this says Yes.',
      'نعم أو لا. تبقى الكنيسة الجديدة مسودّة ما لم تكتب «نعم».',
    ],
  ],
  [
    'weeksOfMonth',
    [
      'For a monthly time: 1st to 5th, or last. The first Friday is "1st" with Days "Fri".',
      'للوقت الشهري: من الأول إلى الخامس، أو الأخير. أوّل جمعة: «الأول» هنا و«الجمعة» في الأيام.',
    ],
  ],
  [
    'dayOfMonth',
    [
      'For the same date each month: 1 to 31. Days may then stay empty.',
      'للتاريخ نفسه من كل شهر: من 1 إلى 31. يمكن عندها ترك الأيام فارغة.',
    ],
  ],
  [
    'seasonStart',
    [
      'For a season or a feast, fill both "from" and "until": "1 Oct", "Good Friday" or "Easter -7".',
      'لموسم أو عيد، املأ خانتي «من» و«حتى»: «1 تشرين الأول»، «الجمعة العظيمة» أو «الفصح -7».',
    ],
  ],
  [
    'overrideLevel',
    [
      '"Same service" for seasonal hours, "All services" for a feast. Empty replaces nothing.',
      '«الصلاة نفسها» للتوقيت الموسمي، و«كل الصلوات» للعيد. الخانة الفارغة لا تستبدل شيئًا.',
    ],
  ],
  [
    'validFrom',
    [
      'A date with the name of its month, or as year-month-day.',
      'تاريخ مع اسم الشهر، أو بصيغة سنة-شهر-يوم.',
    ],
  ],
  [
    'churchId',
    [
      'Filled by an export. Keep it as it is, and leave it empty for a new church.',
      'يملؤه التصدير. لا تغيّره، واتركه فارغًا للكنيسة الجديدة.',
    ],
  ],
  [
    'ruleId',
    [
      'Filled by an export. Clear it when you copy a row to add a time.',
      'يملؤه التصدير. امسحه عندما تنسخ صفًّا لتضيف وقتًا.',
    ],
  ],
];

export function createColumnGuide(language: SheetLanguage): Table {
  return [
    [
      getLabel(['Column', 'العمود'], language),
      getLabel(['What to write', 'ماذا تكتب'], language),
    ],
    ...HINTS.map(([column, hint]) => [
      getHeader(column, language),
      getLabel(hint, language),
    ]),
  ];
}
