// A value of FlashList's `maintainVisibleContentPosition`. By default a list keeps its first visible
// row in position, which hides a row that is inserted above it and a header that grows.
export const NO_SCROLL_ANCHORING = { disabled: true };
