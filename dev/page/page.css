:root {
  color-scheme: dark;
  background: #0a0d10;
}

.phone {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
  background: var(--ground);
}

.panel {
  display: none;
}

@media (min-width: 760px) {
  :root {
    --margin: 12px;
    --gap: clamp(20px, 3vw, 48px);
    --phone-height: min(var(--phone-full-height), 100vh - 2 * var(--margin));
    --panel-width: min(620px, 100vw - var(--phone-width) - var(--gap) - 2 * var(--margin));
    --phone-left: calc((100vw - var(--phone-width) - var(--gap) - var(--panel-width)) / 2);
  }

  /* React Native's Modal mounts in a div of its own at the end of the body. */
  .phone,
  body > div:not(#root):has([aria-modal]) {
    position: fixed;
    inset: calc((100vh - var(--phone-height)) / 2) auto auto var(--phone-left);
    width: var(--phone-width);
    height: var(--phone-height);
    border-radius: var(--phone-corner);
    /* Clips what is fixed inside, and makes it measure from this box. */
    contain: strict;
  }

  .phone {
    box-shadow:
      0 0 0 5px #040506,
      0 0 0 6px var(--outline);
  }

  /* A page cannot set env(safe-area-inset-*), so pad the element that the app measures them on. */
  body > div[style*="safe-area-inset"] {
    padding: var(--status-bar) 0 var(--home-bar) !important;
  }

  .panel {
    position: fixed;
    inset: var(--margin) auto var(--margin)
      calc(var(--phone-left) + var(--phone-width) + var(--gap));
    display: grid;
    align-content: safe center;
    width: var(--panel-width);
    overflow-y: auto;
  }
}

/* A browser scrolls a clipped view to show a focused control, which a phone never does. */
.phone [style*="overflow: hidden"] {
  overflow: clip !important;
}

/* Chromium mirrors a live blur inside a scaled view. A card is made to look right without it. */
.phone [style*="backdrop-filter"] {
  backdrop-filter: none !important;
}
