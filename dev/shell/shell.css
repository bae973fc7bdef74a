body {
  margin: 0;
  color-scheme: light dark;
  background: light-dark(#ccd2dd, #252d3a);
}

/* react-native-web's font stack lists the host's system font before Roboto. */
body * {
  font-family: Roboto, sans-serif !important;
}

.phone :is(input, textarea) {
  outline: none;
}

/* A phone's scroll indicators take no width. */
.phone * {
  scrollbar-width: none;
}

.phone {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  overflow: clip;
  isolation: isolate;
  background: light-dark(#f4f6fa, #0a0f16);
}

.framed {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 40px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 20px;
}

.framed .phone {
  border-radius: 44px;
  box-shadow:
    0 0 0 8px #05080d,
    0 16px 48px #0006;
}

/* The camera cutout. */
.framed .phone::after {
  content: '';
  position: absolute;
  inset: 11px 145px auto;
  height: 26px;
  border-radius: 13px;
  background: #05080d;
  pointer-events: none;
}

.toolbar {
  display: grid;
  gap: 14px;
  width: 180px;
  padding: 20px;
  border-radius: 20px;
  color: light-dark(#16202e, #eef2f7);
  background: light-dark(#fff, #161f2b);
}

.toolbar label {
  display: block;
  margin-bottom: 4px;
  font-size: 13px;
  text-transform: capitalize;
}

.toolbar :is(select, button) {
  width: 100%;
  height: 38px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  font-size: 14px;
  font-weight: 500;
  color: inherit;
  background: light-dark(#e9edf4, #222e3d);
  cursor: pointer;
}

/* A covered screen keeps its size, as on a phone. At a height of 0, FlashList
   would mount every row. */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
