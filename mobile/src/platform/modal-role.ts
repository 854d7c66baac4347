/** A phone's Modal needs no role. */
export const MODAL_ROLE = {};
