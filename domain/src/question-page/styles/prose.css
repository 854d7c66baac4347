.prose > * {
  margin: 0;
}
.prose > * + * {
  margin-top: 0.75em;
}
/* Inline maths that cannot break scrolls with its paragraph. */
.prose p {
  overflow: auto hidden;
  overflow-wrap: break-word;
  white-space: pre-wrap;
  tab-size: 4;
}
.maths {
  white-space: normal;
}
.maths .katex {
  font-size: 1.16em;
}
.maths .base {
  padding-block: 0.12em;
}
.maths.display {
  display: inline-block;
  width: 100%;
  padding-block: 0.3em;
  overflow: auto hidden;
  vertical-align: top;
}
.maths .katex-display {
  margin: 0;
}
.source {
  font-family: ui-monospace, monospace;
  font-size: 0.875em;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

/* The shadows at the edges show that there is more to scroll to; the covers hide them at each end. */
.table {
  --ground: rgb(var(--page));
  --shade: rgb(var(--outline) / 0.5);
  overflow-x: auto;
  border: 1px solid rgb(var(--border));
  border-radius: 12px;
  background:
    linear-gradient(to right, var(--ground) 50%, transparent) left / 32px 100% no-repeat local,
    linear-gradient(to left, var(--ground) 50%, transparent) right / 32px 100% no-repeat local,
    linear-gradient(to right, var(--shade), transparent) left / 12px 100% no-repeat,
    linear-gradient(to left, var(--shade), transparent) right / 12px 100% no-repeat var(--ground);
}
table {
  min-width: 100%;
  border-collapse: collapse;
  font-size: 0.875em;
  font-variant-numeric: tabular-nums;
  line-height: 1.35;
}
th,
td {
  padding: 7px 6px;
  text-align: start;
}
:is(th, td):first-child {
  padding-left: 10px;
}
:is(th, td) + * {
  border-left: 1px solid rgb(var(--border));
}
th {
  background: rgb(var(--outline) / 0.14);
}
td {
  border-top: 1px solid rgb(var(--border));
}
@container (width < 400px) {
  .table {
    margin-inline: -10px;
  }
  table {
    font-size: calc(13px * var(--scale));
  }
}
.centre {
  text-align: center;
}
.right {
  text-align: right;
}
