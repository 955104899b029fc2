@font-face {
  font-family: 'Inter-Regular';
  src: url('/fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('/fonts/inter/500Medium/Inter_500Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('/fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

@font-face {
  font-family: 'Manrope-SemiBold';
  src: url('/fonts/manrope/600SemiBold/Manrope_600SemiBold.ttf');
}

@font-face {
  font-family: 'Manrope-Bold';
  src: url('/fonts/manrope/700Bold/Manrope_700Bold.ttf');
}

@font-face {
  font-family: 'Manrope-ExtraBold';
  src: url('/fonts/manrope/800ExtraBold/Manrope_800ExtraBold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('/fonts/MaterialDesignIcons.ttf');
}
