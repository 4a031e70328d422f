/* One part of an event's screen. A heading and its actions wrap, since German or large text can outgrow a line. */
.heading {
  flex-wrap: wrap;
  row-gap: 0;
}

h3 {
  flex: auto;
}

.action {
  flex: initial;
}
