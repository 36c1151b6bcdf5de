import type { edits as english } from '../en/edits';

export const edits: typeof english = {};
