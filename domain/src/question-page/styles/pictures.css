.picture {
  position: relative;
  cursor: zoom-in;
}
/* Room for the enlarge button, so that it never covers a label. */
.picture:not(.chart) {
  padding-right: 24px;
}
.picture.chart {
  max-width: calc(380px * var(--scale));
}
.picture > :is(.drawing, img) {
  display: block;
  max-width: 100%;
  margin-inline: auto;
}
.drawing {
  width: calc(var(--width) * 1.15px * var(--scale));
  overflow: visible;
}
/* Scans are often black on a transparent ground, so they keep a white one in the dark theme. */
.picture > img {
  max-height: 360px;
  border-radius: 8px;
  background: white;
}
.enlarge {
  position: absolute;
  top: -10px;
  right: -14px;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  color: rgb(var(--secondary));
}
.enlarge .icon {
  width: 26px;
  height: 26px;
  padding: 6px;
  border-radius: 50%;
  background: rgb(var(--muted));
}
.retry {
  width: 100%;
  min-height: 44px;
  padding: 12px;
  border: 1px dashed rgb(var(--outline));
  border-radius: 12px;
  color: rgb(var(--secondary));
  font-size: 0.875em;
}
figcaption {
  min-height: 24px;
  margin-bottom: 2px;
  padding-right: 28px;
  font-size: 0.9em;
  font-weight: 700;
  line-height: 1.4;
}
figcaption span,
.legend {
  color: rgb(var(--secondary));
  font-weight: 400;
}
.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 0 14px;
  margin-bottom: 6px;
  font-size: 0.8125em;
}
.legend svg {
  width: 26px;
  height: 12px;
  margin-right: 6px;
  overflow: visible;
  vertical-align: -1px;
}

.series-0 {
  --series: var(--chart);
  --ink: var(--brand);
}
.series-1 {
  --series: var(--chart-second);
  --ink: var(--chosen);
  --dashes: 6 4;
}
.series-2 {
  --series: var(--chart-third);
  --ink: var(--warning);
  --dashes: 1.5 3.5;
}
.series-3 {
  --series: var(--marked);
}
.series-4 {
  --series: var(--wrong);
}
.series-5 {
  --series: var(--outline);
}
text {
  fill: rgb(var(--ink, var(--text)));
}
text.value {
  font-weight: 700;
}
text.label {
  fill: rgb(var(--secondary));
}
text.measure {
  fill: rgb(var(--brand));
}
polyline {
  fill: none;
  stroke-linejoin: round;
}
.axis {
  stroke: rgb(var(--outline));
}
.grid {
  stroke: rgb(var(--border));
}
.bar {
  fill: rgb(var(--series) / 0.18);
  stroke: rgb(var(--ink));
}
.series-0 .bar {
  fill: rgb(var(--series));
}
.stripes {
  stroke: rgb(var(--series));
  stroke-dasharray: 2.5 2.5;
}
.trace {
  stroke: rgb(var(--ink));
  stroke-width: 2;
  stroke-dasharray: var(--dashes, none);
}
.marker {
  fill: rgb(var(--ink));
}
.slice {
  fill: rgb(var(--series));
  stroke: rgb(var(--page));
  stroke-width: 1.5;
}
.stroke {
  stroke: rgb(var(--text));
  stroke-width: 1.4;
  stroke-linecap: round;
}
.dashed {
  stroke-width: 1.1;
  stroke-dasharray: 4 4;
}
.shaded {
  fill: rgb(var(--chart) / 0.25);
}
.dot {
  fill: rgb(var(--text));
}
