@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Literata-Regular;
  src: url('../../assets/fonts/Literata-Regular.ttf');
}

@font-face {
  font-family: Literata-SemiBold;
  src: url('../../assets/fonts/Literata-SemiBold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

body {
  display: flex;
  justify-content: center;
  height: 100dvh;
  overflow: hidden;
}

#app {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  overflow: clip;
}

/* A phone draws no focus ring on inputs or headings, and no permanent scroll bar. */
#app :is(input, textarea, [role='heading']) {
  outline: none;
}

#app * {
  scrollbar-width: none;
}

#app.has-keyboard::after {
  content: 'System keyboard';
  display: grid;
  place-items: center;
  flex: 0 0 40%;
  background: #8884;
}

#dev-panel {
  display: none;
}

@media (width >= 1200px) {
  body {
    align-items: center;
    gap: 40px;
    background: #8882;
  }

  #app {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 28px;
    box-shadow: 0 12px 48px #0003;
  }

  #dev-panel {
    display: grid;
    gap: 12px;
    width: 240px;
    font: 14px Inter-Regular;
  }

  #dev-panel label {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  #dev-panel :is(button, select) {
    padding: 8px;
    border: 1px solid #8888;
    border-radius: 8px;
  }
}

/* react-native-web ignores maxFontSizeMultiplier. These repeat the components' limits for enlarged text. */
#app .text-display {
  font-size: min(2rem, 32px * 1.3);
  line-height: calc(38 / 32);
}

#app .text-title {
  font-size: min(1.5rem, 24px * 1.5);
  line-height: calc(32 / 24);
}

#app .text-heading {
  font-size: min(1.125rem, 18px * 1.6);
  line-height: calc(24 / 18);
}

#app.has-keyboard .text-heading {
  font-size: min(1.125rem, 18px * 1.2);
}

#app [role='tab'] .text-body {
  font-size: min(1rem, 16px * 1.3);
  line-height: calc(22 / 16);
}

#app [role='tab'] .text-badge {
  font-size: min(0.8125rem, 13px * 1.6);
  line-height: calc(18 / 13);
}
