:host {
  all: initial;
  display: block;
  width: 100%;
  height: 100%;
}
* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
.page {
  /* Large text needs less leading, and a small screen needs the lines. */
  --tighter: calc(0.2 * max(0, var(--scale, 1) - 1));
  height: 100%;
  container-type: inline-size;
  color: rgb(var(--text));
  font:
    calc(16px * var(--scale, 1)) / calc(1.55 - var(--tighter)) Question,
    system-ui,
    sans-serif;
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}
button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  touch-action: manipulation;
}
/* A cursor is inherited, so changing it restyles every piece of an option's maths. */
@media (any-hover: hover) {
  button:not([aria-disabled='true']) {
    cursor: pointer;
  }
}
:focus-visible {
  outline: 2px solid rgb(var(--text));
  outline-offset: -2px;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2.4;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.caption {
  margin: 0 0 8px;
  color: rgb(var(--secondary));
  font-size: min(0.75em, 16px);
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

/* Passage and question */
.panes {
  display: flex;
  flex-direction: column;
  height: 100%;
}
.passage,
.question {
  position: relative;
  min-height: 0;
  overflow: hidden auto;
  scrollbar-width: thin;
}
.column {
  max-width: 760px;
  margin: 0 auto;
  padding: 16px 20px 24px;
}
.question {
  flex: 1 1 auto;
  background: rgb(var(--page));
}
.passage {
  flex: none;
  max-height: 44%;
  background: rgb(var(--card));
  font-size: 0.9375em;
  line-height: calc(1.65 - 1.5 * var(--tighter));
}
.passage .column {
  padding-block: 12px;
}
.divider {
  display: flex;
  flex: none;
  border-block: 1px solid rgb(var(--border));
  background: rgb(var(--card));
}
.resize {
  display: flex;
  flex: 1;
  gap: 4px;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  color: rgb(var(--brand));
  padding-inline: 8px;
  font-size: min(0.8125em, 15px);
  line-height: 1.15;
  font-weight: 700;
}
.resize:active {
  background: rgb(var(--muted));
}
[data-layout='alone'] > :not(.question) {
  display: none;
}
@container (width < 720px) {
  [data-layout='hidden'] > .passage,
  [data-layout='full'] > .question {
    display: none;
  }
  [data-layout='full'] > .passage {
    flex: 1 1 auto;
    max-height: none;
  }
}
@container (width >= 720px) {
  .panes {
    flex-direction: row;
  }
  .passage,
  .question {
    flex: 1 1 0;
    min-width: 0;
    max-height: none;
  }
  .passage {
    border-right: 1px solid rgb(var(--border));
    font-size: 1em;
  }
  .passage .column {
    padding-block: 16px 24px;
  }
  .divider {
    display: none;
  }
}

/* Zoom */
.zoom {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  background: rgb(var(--page));
  color: inherit;
}
.zoom[open] {
  display: flex;
  flex-direction: column;
}
.stage {
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}
.zoom .stage .picture {
  flex: none;
  width: calc(min(100%, max(280px, 70vh * var(--aspect))) * var(--zoom));
  max-width: none;
  margin: auto;
  padding: 12px;
  cursor: auto;
}
.stage .picture > :is(.drawing, img) {
  width: 100%;
  max-width: none;
  max-height: none;
}
.controls {
  display: flex;
  gap: 12px;
  padding: 8px 20px;
  border-top: 1px solid rgb(var(--border));
}
.controls button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: rgb(var(--muted));
}
.controls button:last-child {
  margin-left: auto;
}
.controls button:active,
.controls [aria-disabled='true'] {
  opacity: 0.45;
}
