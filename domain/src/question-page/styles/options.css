[data-state='chosen'] {
  --accent: var(--chosen);
  --tint: var(--chosen-tint);
}
[data-state='right'] {
  --accent: var(--brand);
  --tint: var(--brand-tint);
}
[data-state='wrong'] {
  --accent: var(--wrong);
  --tint: var(--wrong-tint);
}
.options {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  margin-top: 16px;
}
.option,
.verdict {
  display: flex;
  gap: 12px;
  align-items: center;
  background: rgb(var(--tint, var(--card)));
}
.option {
  min-height: 52px;
  padding: 8px 12px;
  border: 2px solid rgb(var(--accent, var(--border)));
  border-radius: 12px;
  text-align: start;
  outline-offset: 1px;
  -webkit-user-select: none;
  user-select: none;
}
.option[aria-disabled='false']:active {
  border-color: rgb(var(--chosen));
}
@media (hover: hover) {
  .option[aria-disabled='false'][data-state='plain']:hover {
    border-color: rgb(var(--outline));
  }
}
.disc {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  background: rgb(var(--accent, var(--muted)));
  color: rgb(var(--on-fill));
  font-size: min(0.875em, 20px);
  font-weight: 700;
  line-height: 1;
}
[data-state='plain'] > .disc {
  color: rgb(var(--secondary));
}
/* At large text an option can be taller than its pane, and its letter and mark must stay in sight. */
@container (width < 16em) {
  .option > .disc {
    position: sticky;
    inset-block: 8px;
  }
}
/* The tick or cross is a badge on the letter, so that the option's text never wraps again under the finger. */
.option:is([data-state='right'], [data-state='wrong']) > .disc::before,
.option:is([data-state='right'], [data-state='wrong']) > .disc::after {
  content: '';
  position: absolute;
  right: -7px;
  bottom: -7px;
  width: 19px;
  height: 19px;
}
.option > .disc::before {
  border: 1.5px solid rgb(var(--accent));
  border-radius: 50%;
  background: rgb(var(--card));
  box-sizing: border-box;
}
.option > .disc::after {
  background: rgb(var(--accent));
}
[data-state='right'] > .disc::after {
  clip-path: polygon(22% 53%, 31% 44%, 43% 56%, 69% 28%, 78% 37%, 43% 74%);
}
[data-state='wrong'] > .disc::after {
  clip-path: polygon(
    26% 35%,
    35% 26%,
    50% 41%,
    65% 26%,
    74% 35%,
    59% 50%,
    74% 65%,
    65% 74%,
    50% 59%,
    35% 74%,
    26% 65%,
    41% 50%
  );
}
.wording {
  flex: 1;
  min-width: 0;
}
.note {
  color: rgb(var(--secondary));
  font-size: 0.8125em;
}
.verdict {
  margin-top: 16px;
  padding: 12px 14px;
  border-radius: 16px;
}
.verdict strong {
  color: rgb(var(--accent, var(--text)));
}
.explanation .caption {
  margin-top: 20px;
}
