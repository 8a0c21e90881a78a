html,
body,
#root {
  height: 100%;
  margin: 0;
}
.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: clip;
}
.phone * {
  scrollbar-width: none;
}
.phone input,
.phone textarea {
  outline: none;
}

/* react-native-safe-area-context measures the padding of a probe element that it adds to the body. */
body:has(.phone-framed) > div[style*='safe-area-inset'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #7f8c8f;
  pointer-events: none;
}

.mail-banner {
  position: fixed;
  inset: 8px 8px auto;
  display: grid;
  padding: 10px 14px;
  border-radius: 14px;
  background: #fff;
  box-shadow: 0 6px 20px #0004;
  color: #14292f;
  font: 15px 'Anuphan-Regular';
  pointer-events: none;
  animation: hide-banner 0.3s 15s forwards;
}
@keyframes hide-banner {
  to {
    visibility: hidden;
    opacity: 0;
  }
}

.workbench {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100%;
  background: #e8e3d5;
  color: #14292f;
  font: 14px 'Anuphan-Regular';
}
.workbench iframe {
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #14292f;
  border-radius: 52px;
  box-shadow: 0 20px 50px #0d3d4a40;
}
.panel {
  width: 340px;
  max-height: 100vh;
  overflow: auto;
}
.panel h1 {
  font: 26px 'Fraunces-SemiBold';
}
.panel h2 {
  margin: 0;
  font: 16px 'Anuphan-SemiBold';
}
.panel section {
  display: grid;
  gap: 10px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
}
.panel p {
  display: grid;
  margin: 0;
  overflow-wrap: anywhere;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.panel button {
  padding: 10px;
  border: 0;
  border-radius: 20px;
  background: #e3f0ef;
  color: #0d3d4a;
  font: 14px 'Anuphan-SemiBold';
  cursor: pointer;
}

.phone .map {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: none;
  outline: none;
}
.phone .map .leaflet-marker-icon svg {
  z-index: auto;
}

.camera-cutout {
  position: absolute;
  top: 10px;
  left: calc(50% - 52px);
  width: 104px;
  height: 30px;
  border-radius: 15px;
  background: #000;
  pointer-events: none;
}
