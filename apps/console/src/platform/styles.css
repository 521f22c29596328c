body {
  background: var(--ground);
  font-variant-numeric: tabular-nums;
  word-break: keep-all;
  overflow-wrap: anywhere;
}
[tabindex='-1']:is(body, main, div, h1) {
  outline: none;
}

.mantine-Button-root {
  height: auto;
  min-height: max(44px, var(--button-height));
  padding: 4px 16px;
  align-content: center;
}
.mantine-Button-root:is(:not([data-variant]), [data-variant='filled']):not(:disabled) {
  --button-color: var(--onAction) !important;
}
.mantine-Button-label {
  white-space: normal;
  line-height: 1.25;
}
.mantine-Input-wrapper {
  --input-padding: 12px;
  --input-left-section-width: 40px;
  --input-right-section-width: 40px;
}
.mantine-Input-input:not(:disabled) {
  background-color: var(--card);
}
.mantine-Input-input:not([data-error], :focus-within) {
  border-color: var(--border);
}
.mantine-Input-input:focus-within {
  box-shadow: 0 0 0 1px var(--input-bd);
}
.mantine-Input-input {
  min-height: max(44px, var(--input-height));
  font-size: max(1rem, var(--input-fz));
  text-overflow: ellipsis;
}
.mantine-InputWrapper-label:not([data-size='xl']) {
  font-size: 0.875rem;
  font-weight: 500;
  margin-bottom: 4px;
}
.mantine-InputWrapper-description,
.mantine-InputWrapper-error {
  font-size: 0.8125rem;
}
:is(.mantine-Checkbox-input, .mantine-Radio-radio):not(:checked) {
  border-color: var(--border);
  background: var(--card);
}
:is(.mantine-Checkbox-body, .mantine-Radio-body) {
  align-items: center;
}
:is(.mantine-Checkbox-label, .mantine-Radio-label),
summary {
  padding-block: 12px;
  cursor: pointer;
}
.mantine-Fieldset-root {
  min-width: 0;
  padding-inline: 12px;
  border-color: var(--line);
  background: none;
}
.mantine-AppShell-root {
  --app-shell-border-color: var(--line) !important;
}
.mantine-NavLink-root {
  flex-shrink: 0;
  min-height: 44px;
  border-radius: 12px;
}
.mantine-NavLink-root[data-active] {
  font-weight: 600;
}
.mantine-Menu-dropdown {
  max-width: calc(100vw - 16px);
  border-color: var(--border);
  background: var(--card);
}
.mantine-Menu-item {
  min-height: 44px;
}
.mantine-Menu-item:is(:hover, :focus),
.mantine-NavLink-root:hover:not([data-active]) {
  background: var(--sunken);
}
.skip-link:not(:focus) {
  position: absolute;
  clip-path: inset(50%);
}

/* Where there is room, a dialog's title and buttons stay in view, and a focused field stays clear of them. */
.mantine-Modal-header {
  position: static;
}
@media (min-height: 32em) {
  .mantine-Modal-header {
    position: sticky;
  }
  .mantine-Modal-content {
    scroll-padding-block: 96px 160px;
  }
  .mantine-Modal-body .form-foot {
    position: sticky;
    bottom: 0;
    z-index: 2;
    margin: 16px -16px -16px;
    padding: 12px 16px;
    border-top: 1px solid var(--line);
    background: var(--card);
  }
}
