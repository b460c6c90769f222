.preview {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  background: #1c1e24;
  color: #f7f8f8;
  font:
    14px/1.5 system-ui,
    sans-serif;
}

.preview iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #33363f;
  border-radius: 36px;
}

.preview aside {
  width: 360px;
  max-height: 100vh;
  overflow-y: auto;
}

.preview h1 {
  margin: 0;
  font-size: 22px;
}

.preview h2 {
  margin: 16px 0 8px;
  color: #a9afba;
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.preview p {
  margin: 0 0 8px;
  color: #a9afba;
}

.preview button {
  margin: 0 6px 6px 0;
  padding: 6px 12px;
  border: 1px solid #4b505c;
  border-radius: 999px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.preview button:hover,
.preview button[aria-pressed='true'] {
  border-color: #828fff;
  background: #5e6ad233;
}
