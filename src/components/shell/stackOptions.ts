/** Screens draw their own headers. Swiping back starts at the edge only, since maps and photos are dragged. */
export const stackOptions = { headerShown: false, fullScreenGestureEnabled: false };
