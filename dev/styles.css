.dev-layout {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}
.dev-app {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}
.dev-preview,
.dev-preview canvas {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.dev-toolbar {
  flex: none;
  max-height: 36%;
  overflow-y: auto;
  border-bottom: 1px solid #30363d;
  background: #161b22;
  color: #f0f6fc;
  color-scheme: dark;
  font:
    12px/16px system-ui,
    sans-serif;
}
.dev-toolbar summary {
  position: sticky;
  top: 0;
  padding: 6px 12px;
  overflow: hidden;
  background: #161b22;
  white-space: nowrap;
  text-overflow: ellipsis;
  cursor: pointer;
}
.dev-toolbar fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 4px 12px 12px;
  padding: 0;
  border: 0;
}
.dev-toolbar legend,
.dev-toolbar dt {
  padding: 0 0 4px;
  color: #9da7b3;
}
.dev-toolbar dl {
  display: grid;
  grid-template-columns: auto 1fr;
  column-gap: 12px;
  margin: 12px;
}
.dev-toolbar dd {
  margin: 0;
}
.dev-toolbar button {
  padding: 7px 10px;
  border: 1px solid #3d444d;
  border-radius: 8px;
  background: #21262d;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.dev-toolbar button[aria-pressed='true'] {
  border-color: #10b981;
  background: #10b981;
  color: #0d1117;
}
.dev-toolbar button:disabled {
  opacity: 0.5;
  cursor: default;
}
.dev-card {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 6px;
  padding: 8px 12px;
  border-radius: 8px;
  background: #0d1117;
}
.dev-card span {
  flex: 1;
}
.dev-toolbar > .dev-card {
  position: sticky;
  bottom: 0;
  border: 1px solid #10b981;
}

@media (min-width: 800px) {
  .dev-layout {
    flex-direction: row;
  }
  .dev-toolbar {
    width: 300px;
    max-height: none;
    border-right: 1px solid #30363d;
    border-bottom: 0;
  }
}
