.panel {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 28px;
  padding: 16px;
  overflow: auto;
  background: var(--quiet);
  color: var(--ink);
  font: 13px/18px var(--body);
}
.panel-phone {
  position: relative;
  box-sizing: content-box;
  width: 390px;
  height: clamp(560px, 100vh - 48px, 844px);
  border: 8px solid var(--panel);
  border-radius: 28px;
  overflow: hidden;
  background: var(--white);
}
@media (min-width: 820px) {
  .panel-phone {
    position: sticky;
    top: 0;
  }
}
.panel iframe {
  position: absolute;
  width: 100%;
  height: 100%;
  padding-top: 8px;
}
.panel iframe[inert] {
  visibility: hidden;
}
.panel aside {
  display: grid;
  flex: 1 1 320px;
  gap: 12px;
  max-width: 760px;
}
.panel header,
.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
  min-width: 0;
}
.panel-title,
.panel-row span {
  flex: 1;
  overflow-wrap: anywhere;
}
.panel h1 {
  font: 20px/26px var(--display);
}
.panel :is(h2, h3, button) {
  font-family: var(--strong);
}
.panel h2 {
  font-size: 15px;
}
.panel :is(p, small, .panel-meter) {
  color: var(--muted);
}
.panel [role='alert'] {
  color: var(--danger);
}
.panel code {
  color: var(--brand);
  font: 15px var(--code);
  user-select: all;
}
.panel :is(button, select, input) {
  padding: 5px 10px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--white);
  color: var(--ink);
}
.panel button:enabled:hover,
.panel button[aria-pressed='true'] {
  border-color: var(--brand);
  background: var(--brand-tint);
  color: var(--brand);
}
.panel button:disabled {
  border-color: var(--line);
  color: var(--muted);
}
.panel select {
  width: 64%;
}
.panel input {
  width: 100%;
}
.panel nav,
.panel-codes,
.panel-meter {
  display: flex;
  gap: 6px;
}
.panel nav,
.panel-codes {
  flex-wrap: wrap;
  max-height: 190px;
  overflow: auto;
}
.panel nav button {
  flex: auto;
  padding: 8px;
  border-color: var(--white);
}
.panel small {
  display: block;
  font: 12px/16px var(--body);
}
.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 0 12px;
}
.panel section {
  display: grid;
  gap: 7px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--white);
}
.panel .panel-codes button {
  font: 12px/18px var(--code);
}
