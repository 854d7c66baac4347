/** react-native-web takes `role` from a Modal that another covers, but leaves its aria-modal. This is its fallback. */
export const MODAL_ROLE = { accessibilityRole: 'dialog' };
