.shell {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 0 16px;
  background: #0f0c20;
  color: #fff5e6;
  color-scheme: dark;
  font:
    14px/1.5 system-ui,
    sans-serif;
}

.shell-phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #37305c;
  border-radius: 32px;
}

.shell-panel {
  width: 260px;
  max-height: 100vh;
  overflow: auto;
}

.shell-panel fieldset {
  margin: 16px 0;
  padding: 0;
  border: 0;
}

.shell-panel legend {
  padding: 0;
  color: #b9b1cc;
  font-size: 12px;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.shell-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 40px;
}

.shell-panel select {
  min-width: 104px;
  padding: 4px;
  font: inherit;
}

/* The delay hides the notice from a first tab, which gets its lock within milliseconds. */
.shell-notice {
  visibility: hidden;
  animation: shell-reveal 0s 1s forwards;
  font-size: 17px;
  text-align: center;
}

@keyframes shell-reveal {
  to {
    visibility: visible;
  }
}
