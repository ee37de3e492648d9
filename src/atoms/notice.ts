import { atom } from "jotai";

export interface Notice {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** The snackbar of the focused screen. */
export const noticeAtom = atom<Notice | null>(null);
