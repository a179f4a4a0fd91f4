/* The panel takes part in layout, so it never covers a control of the app. */
#root {
  flex-direction: column;
}

#dev-panel {
  max-height: 50vh;
  overflow-y: auto;
  flex-shrink: 0;
  color-scheme: dark;
  color: #d9dde3;
  background: #2a2f35;
  font:
    13px system-ui,
    sans-serif;
}

#dev-panel summary {
  padding: 4px 12px;
  cursor: pointer;
}

#dev-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  margin: 0 8px 8px;
  border: 1px solid #737d89;
}

#dev-panel input[type='number'] {
  width: 4em;
}
