@font-face {
  font-family: 'Inter-Regular';
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: #020617;
}

/* The transform confines fixed-position sheets and banners to the phone-sized column. */
body {
  max-width: 430px;
  margin: 0 auto;
  transform: translateZ(0);
}

#root {
  display: flex;
}

/* A phone draws no scroll bars or focus rings. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone keeps the layout of a covered screen. Without one, FlashList measures its rows as 0 and mounts them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
