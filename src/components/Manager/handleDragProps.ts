/** The `Sortable.Grid` props of a vertical list whose rows are dragged by a handle. */
export const HANDLE_DRAG_PROPS = {
  customHandle: true,
  dragActivationDelay: 0,
  // Activation takes one frame, and the default of 5 cancels a drag that moves 5 dp within it.
  dragActivationFailOffset: Infinity,
  activeItemScale: 1.03,
  enableActiveItemSnap: false,
  overDrag: 'vertical',
} as const;
