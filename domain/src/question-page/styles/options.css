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
/* At large text an option can be taller than its pane, and its letter and mark must stay in sight. */
@container (width < 16em) {
  .option > :is(.disc, .icon) {
    position: sticky;
    inset-block: 8px;
  }
}
.option > .icon {
  color: rgb(var(--accent));
}
.disc {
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
