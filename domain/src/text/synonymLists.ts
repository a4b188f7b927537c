/** Words that most church names or queries contain. They do not tell two churches apart. */
export const GENERIC_TERMS = [
  'saint saints sainte saintes st sts ste san santa mar mart sourp surp سانت مار مارت ماره قديس قديسه قديسين قديسان',
  'church churches eglise kanisa kaniset knise kniset كنيسه كنائس',
  'mass masses messe messes قداس قداديس',
  'parish paroisse رعيه',
  'diocese eparchy archdiocese vicariate ابرشيه نيابه',
];

/** Kinds of building. Search requires them; the duplicate check ignores them. */
export const BUILDING_TERMS = [
  'monastery monastere convent couvent deir dayr دير',
  'cathedral cathedrale كاتدرائيه كتدرائيه',
  'basilica basilique بازيليك',
  'chapel chapelle كابيلا',
  'shrine sanctuary sanctuaire مزار',
];

export const DEDICATION_TERMS = [
  'lady dame nd saydet sayde saydeh saidet sayidat sayedat sayedet seide mary marie mariam virgin vierge سيده مريم عذراء',
  'angels anges ملائكه',
  'annunciation annonciation bechara بشاره',
  'apostles apotres رسل رسولين',
  'assumption assomption انتقال',
  'baptist baptiste معمدان',
  'christ مسيح',
  'cross croix صليب',
  'deliverance delivrance najat نجاه',
  'dormition niah نياح رقاد',
  'family famille عائله',
  'heart coeur قلب',
  'help secours معونه معونات',
  'holy sacred sacre مقدس مقدسه اقدس',
  'jesus يسوع',
  'king roi ملك',
  'lebanon liban loubnan لبنان',
  'light lumiere nour نور',
  'lourdes لورد',
  'miraculous miraculeuse عجائبيه',
  'nativity nativite ميلاد',
  'padua padoue padova بادواني',
  'peace paix سلام',
  'prophet prophete nabi نبي',
  'resurrection قيامه',
  'rosary rosaire ورديه',
  'saviour savior sauveur مخلص',
  'sea mer بحر',
  'spirit esprit روح',
  'transfiguration تجلي',
  'trinity trinite ثالوث',
];

export const COMMUNITY_TERMS = [
  'armenian armenians armenien armenienne ارمن ارمنيه',
  'assyrian assyrien اشوريون اشوريه',
  'capuchin capuchins capucin capucins كبوشيه كبوشيون كبوشيين',
  'carmelite carmelites carmes كرمليون كرمليين كرمليه',
  'catholic catholique كاثوليك كاثوليكيه',
  'chaldean chaldeen كلدان كلدانيه',
  'coptic copte اقباط قبطيه',
  'evangelical evangelique protestant انجيليون انجيليه',
  'greek grec grecque roum روم',
  'jesuit jesuits jesuite jesuites يسوعيه يسوعيون يسوعيين',
  'latin latine لاتين لاتينيه',
  'maronite maronites موارنه ماروني مارونيه',
  'melkite melkites ملكيون ملكيين',
  'orthodox orthodoxe ارثوذكس ارثوذكسيه',
  'syriac syriaque سريان سريانيه',
];

/** Towns whose names differ by more than transliteration. */
export const TOWN_NAMES = [
  'beirut beyrouth بيروت',
  'jbeil jbail byblos جبيل بيبلوس',
  'saida sayda sidon صيدا',
  'tripoli trablous طرابلس',
  'tyre tyr sour sur صور',
  'cedars cedres arz ارز',
];
