@font-face {
  font-family: PretendardStd-Regular;
  src: url('../../src/assets/fonts/PretendardStd-Regular.otf');
}
@font-face {
  font-family: PretendardStd-Medium;
  src: url('../../src/assets/fonts/PretendardStd-Medium.otf');
}
@font-face {
  font-family: PretendardStd-SemiBold;
  src: url('../../src/assets/fonts/PretendardStd-SemiBold.otf');
}
@font-face {
  font-family: PretendardStd-Bold;
  src: url('../../src/assets/fonts/PretendardStd-Bold.otf');
}
@font-face {
  font-family: PretendardJP-Bold;
  src: url('../../src/assets/fonts/PretendardJP-Bold.otf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
input {
  outline: none;
}
aside {
  display: none;
}
nav {
  display: grid;
  gap: 8px;
  flex: 1;
  padding: 24px;
  overflow: auto;
  font: 14px system-ui;
}

@media (min-width: 800px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #d9dce3;
  }
  /* The transform makes the body the containing block of fixed-position modals. */
  body {
    width: 390px;
    height: min(844px, 96vh);
    border-radius: 28px;
    background: #fff;
    transform: translateZ(0);
  }
  aside {
    display: grid;
    gap: 14px;
    width: 220px;
    color: #1a1a1a;
    font: 14px system-ui;
  }
  aside label {
    display: grid;
    gap: 4px;
  }
  aside select,
  aside button {
    padding: 8px;
    font: inherit;
  }
}
