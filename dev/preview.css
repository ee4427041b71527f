@font-face {
  font-family: Inter-Medium;
  src: url('../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Feather;
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}

html {
  height: 100%;
  background: #1b2438;
  -webkit-font-smoothing: antialiased;
}

/* The transform makes the body the containing block of modals too. */
body {
  height: 100%;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

/* A phone draws its scroll bars over the content. */
* {
  scrollbar-width: none;
}

/* Narrower windows are filled, so that tablet layouts can be checked. */
@media (min-width: 900px) {
  body {
    width: 390px;
    box-shadow: 0 0 60px rgb(0 0 0 / 50%);
  }
}
