@import './fonts.css';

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

* {
  scrollbar-width: none;
  outline: none;
}

/* A desktop browser has no safe area: give a phone's to the element that measures it. */
body > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

.camera-cutout,
.home-indicator {
  position: fixed;
  left: 50%;
  z-index: 10000;
  border-radius: 16px;
  transform: translateX(-50%);
  pointer-events: none;
}

.camera-cutout {
  top: 10px;
  width: 104px;
  height: 28px;
  background: #000;
}

.home-indicator {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #8a8680;
}
