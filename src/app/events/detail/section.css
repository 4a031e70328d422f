/* One part of an event's screen. */
h3 {
  flex: auto;
}

ion-button[fill='clear'] {
  flex: initial;
}
