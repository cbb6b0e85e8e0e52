@font-face {
  font-family: MaterialDesignIcons;
  src: url('MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  overflow: hidden;
  background: #d9d0c3;
}

/* The transform makes the body contain fixed elements, such as a dialog. */
body {
  height: 100%;
  margin: 0;
  background: #faf6f0;
  transform: translate(0);
}

#app {
  position: relative;
  display: flex;
  height: 100%;
  overflow: hidden;
}

.status-bar {
  position: absolute;
  top: 0;
  left: 36px;
  display: flex;
  align-items: center;
  overflow: hidden;
  color: white;
  font:
    600 15px Roboto,
    system-ui;
  mix-blend-mode: difference;
  pointer-events: none;
}

#controls {
  position: absolute;
  top: 16px;
  left: calc(100% + 48px);
  display: none;
  width: 300px;
  color: #201a17;
  font:
    14px/20px Roboto,
    system-ui;
  h1 {
    margin: 0;
    font-size: 22px;
    line-height: 30px;
  }
  h2 {
    margin: 20px 0 8px;
    font-size: 14px;
  }
  p,
  output {
    display: block;
    overflow: hidden;
    min-height: 20px;
    max-height: 60px;
    margin: 8px 0 0;
    color: #4f443c;
  }
  .buttons {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
  }
  button,
  select {
    padding: 10px 16px;
    border: 1px solid #c7b39f;
    border-radius: 22px;
    background: #fffdfc;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  select {
    width: 100%;
  }
}

/* A smaller window is itself the phone's screen. */
@media (min-width: 900px) {
  html {
    display: grid;
    place-items: center;
  }
  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    margin-right: 348px;
    border-radius: 44px;
    box-shadow: 0 12px 48px #201a1740;
  }
  #app,
  [aria-modal] {
    overflow: hidden;
    border-radius: 44px;
  }
  #controls {
    display: block;
  }
}

.keyboard-shown body {
  box-sizing: border-box;
  border-bottom: min(290px, 42vh) solid #8d786555;
}
