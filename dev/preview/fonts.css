@font-face {
  font-family: 'IBMPlexSansArabic-Regular';
  src: url('/fonts/IBMPlexSansArabic-Regular.ttf');
}

@font-face {
  font-family: 'IBMPlexSansArabic-Medium';
  src: url('/fonts/IBMPlexSansArabic-Medium.ttf');
}

@font-face {
  font-family: 'IBMPlexSansArabic-SemiBold';
  src: url('/fonts/IBMPlexSansArabic-SemiBold.ttf');
}
