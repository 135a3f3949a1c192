/** It works together with the `reading-flow` rule in `public/index.html`. */
export const readingOrder = (index: number) => ({ readingOrder: String(index) });
